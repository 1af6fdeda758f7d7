import NetInfo from '@react-native-community/netinfo';

/**
 * Stops NetInfo from polling a third-party host, which says nothing about Sunup's server. It removes
 * NetInfo's listeners, so an entry point calls it before anything subscribes.
 */
export function disableReachabilityProbe(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

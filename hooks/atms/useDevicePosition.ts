import { useQuery } from '@tanstack/react-query';
import type { Position } from '@/domain/atms/position';
import { useGateways } from '@/hooks/common/useGateways';
import { usePermission } from '@/hooks/common/usePermission';
import { getPositionWithTimeout } from '@/services/device/location';
import { isPermissionDenied } from '@/services/device/permissions';

/** `unavailable`: permission is granted, but location services are off or gave no position in time. */
export type PositionStatus = 'undetermined' | 'denied' | 'locating' | 'unavailable' | 'located';

interface DevicePosition {
  status: PositionStatus;
  /** Set while `status` is `located`. */
  position: Position | undefined;
  /** Asks for permission if it is missing, and otherwise reads the position again. */
  requestPosition: () => void;
}

/** Reads the phone's position as soon as permission is granted. It never prompts by itself. */
export function useDevicePosition(): DevicePosition {
  const { location } = useGateways();
  const permission = usePermission(location);
  const isGranted = permission.state === 'granted';
  const query = useQuery({
    queryKey: ['devicePosition'],
    queryFn: () => getPositionWithTimeout(location),
    enabled: isGranted,
    // The member may have moved by the next visit.
    gcTime: 0,
  });

  function getStatus(): PositionStatus {
    if (permission.state === 'undetermined') return 'undetermined';
    if (isPermissionDenied(permission.state)) return 'denied';
    if (query.isPending || query.isFetching) return 'locating';
    return query.isError ? 'unavailable' : 'located';
  }

  const status = getStatus();
  return {
    status,
    position: status === 'located' ? query.data : undefined,
    requestPosition: () => void (isGranted ? query.refetch() : permission.requestAccess()),
  };
}

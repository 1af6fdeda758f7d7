import AsyncStorage from '@react-native-async-storage/async-storage';
import { restoreStores } from './restoreStores';
import { useSessionStore } from './sessionStore';
import { useSupportStore } from './supportStore';

async function launchWithSavedState(state) {
  await useSessionStore.setState({ session: { memberId: 'member-1' } });
  await AsyncStorage.setItem('sunup.support', JSON.stringify({ state, version: 1 }));
  await restoreStores();
}

test('a draft is restored at launch', async () => {
  await launchWithSavedState({ chatDraft: 'Where is my tip?' });

  expect(useSupportStore.getState().chatDraft).toBe('Where is my tip?');
});

test('a message that the previous process was sending is restored as failed', async () => {
  await launchWithSavedState({ outgoingMessages: [{ id: 'message-1', status: 'sending' }] });

  expect(useSupportStore.getState().outgoingMessages).toEqual([
    { id: 'message-1', status: 'failed' },
  ]);
});

test('signing out erases the saved draft', async () => {
  await launchWithSavedState({ chatDraft: 'Where is my tip?' });

  await useSessionStore.setState({ session: null });

  expect(await AsyncStorage.getItem('sunup.support')).not.toContain('Where is my tip?');
});

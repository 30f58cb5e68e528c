import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Dimensions } from 'react-native';

import { ServicesContext } from '../src/hooks/useServices';
import { createI18n } from '../src/i18n/createI18n';
import { PAGE_SIZE } from '../src/storage/conversationRepository';
import { buildConversation, buildTurn } from '../test/buildHistory';
import { createTestServices } from '../test/createTestServices';
import { HistoryScreen } from './HistoryScreen';

// Jest resolves the swipeable's CommonJS build, whose gestures are not compiled as worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');

// The first render compiles React Native's lazily imported components.
jest.setTimeout(60_000);

const Stack = createNativeStackNavigator();
const END_OF_LIST_TEXT = 'Conversations stay until you delete them.';
const WAIT_OPTIONS = { timeout: 30_000 };

async function renderHistory(conversationCount) {
  const { services, adapters } = await createTestServices();
  for (let index = 0; index < conversationCount; index += 1) {
    await services.history.saveTurn(buildConversation(), buildTurn());
  }
  render(
    <I18nextProvider i18n={createI18n(adapters.system.getLocales())}>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="History" component={HistoryScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </ServicesContext>
    </I18nextProvider>,
  );
  return waitFor(() => screen.getAllByTestId('history-row'), WAIT_OPTIONS);
}

test('deletes a conversation through the screen reader action', async () => {
  const [row] = await renderHistory(1);

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  fireEvent.press(screen.getByRole('button', { name: 'Delete conversation' }));

  expect(await screen.findByText('No saved conversations', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('a closed row leaves a drag to the right to the back gesture', async () => {
  await renderHistory(1);

  const { dragOffsetFromLeftEdge } = screen.UNSAFE_getByType('Swipeable').props;

  expect(dragOffsetFromLeftEdge).toBe(Dimensions.get('window').width);
});

test('loads the next page when the end of the list is reached', async () => {
  const [row] = await renderHistory(PAGE_SIZE + 1);
  expect(screen.queryByText(END_OF_LIST_TEXT)).toBeNull();

  fireEvent(row, 'endReached');

  expect(await screen.findByText(END_OF_LIST_TEXT, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

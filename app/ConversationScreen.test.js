import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';

import { advanceTime, startTestConversation } from '../test/startTestConversation';
import * as bubbleScroll from '../src/hooks/useBubbleScroll';
import { ServicesContext } from '../src/hooks/useServices';
import { createI18n } from '../src/i18n/createI18n';
import { ConversationScreen } from './ConversationScreen';

const Stack = createNativeStackNavigator();
const INITIAL_STATE = { routes: [{ name: 'Home' }, { name: 'Conversation' }] };

async function renderConversation(settings) {
  const fixture = await startTestConversation(settings);
  await fixture.speakSentence();
  const navigation = createNavigationContainerRef();
  render(
    <I18nextProvider i18n={createI18n([])}>
      <ServicesContext value={fixture.services}>
        <NavigationContainer ref={navigation} initialState={INITIAL_STATE}>
          <Stack.Navigator>
            <Stack.Screen name="Home" component={View} />
            <Stack.Screen name="History" component={View} />
            <Stack.Screen name="Conversation" component={ConversationScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </ServicesContext>
    </I18nextProvider>,
  );
  await act(advanceTime);
  return { ...fixture, navigation };
}

describe('rendering', () => {
  // BubbleList calls this hook once per render.
  const spyOnListRenders = () => jest.spyOn(bubbleScroll, 'useBubbleScroll').mockClear();

  it('renders the bubble lists for a new turn', async () => {
    const { speakSentence } = await renderConversation();
    const listRender = spyOnListRenders();

    await act(speakSentence);

    expect(listRender).toHaveBeenCalled();
  });

  it('does not render the bubble lists for metering', async () => {
    const { startRecording, emitSpeech } = await renderConversation();
    await act(startRecording);
    const listRender = spyOnListRenders();

    await act(() => emitSpeech(2000));

    expect(listRender).not.toHaveBeenCalled();
  });

  it('does not render the bubble lists for a tilt', async () => {
    const { adapters } = await renderConversation();
    const listRender = spyOnListRenders();

    adapters.tilt.emit(30);
    await act(() => advanceTime(1000));

    expect(listRender).not.toHaveBeenCalled();
  });
});

it('asks before a back action ends the conversation', async () => {
  const { navigation } = await renderConversation();

  await act(async () => navigation.goBack());

  expect(screen.getByText('End this conversation?')).toBeOnTheScreen();
});

it.each([
  [false, 'Home'],
  [true, 'History'],
])('with saving %s, End leads to %s', async (saveEnabled, expectedRouteName) => {
  const { navigation } = await renderConversation({ saveEnabled });

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'End' })));

  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});

it('starts recording when a screen reader activates the talk button', async () => {
  await renderConversation();
  const talkButton = within(screen.getByTestId('owner-pane')).getByTestId('talk-button');

  await act(async () => fireEvent.press(talkButton));

  expect(talkButton).toHaveAccessibleName('Listening');
});

describe('a held talk button', () => {
  async function holdTalkButton() {
    const fixture = await renderConversation();
    const talkButton = within(screen.getByTestId('owner-pane')).getByTestId('talk-button');
    await act(async () => fireEvent(talkButton, 'pressIn'));
    await act(() => fixture.emitSpeech(2000));
    return { ...fixture, talkButton };
  }

  it('closes the turn when the finger lifts', async () => {
    const { adapters, talkButton } = await holdTalkButton();

    await act(async () => fireEvent.press(talkButton));
    await act(advanceTime);

    expect(adapters.recorder.finishRecording).toHaveBeenCalledTimes(2);
  });

  it('does not close the turn when the system cancels the touch', async () => {
    const { talkButton } = await holdTalkButton();

    await act(async () => fireEvent(talkButton, 'pressOut'));

    expect(talkButton).toHaveAccessibleName('Listening');
  });
});

it('hides the replay buttons in text-only mode', async () => {
  await renderConversation();

  await act(async () => fireEvent.press(screen.getByRole('switch')));

  expect(screen.queryAllByRole('button', { name: 'Play again' })).toEqual([]);
});

it('keeps the screen awake', async () => {
  const { adapters } = await renderConversation();

  expect(adapters.system.setKeepAwake).toHaveBeenLastCalledWith(true);
});

it('lets the screen sleep after five idle minutes', async () => {
  const { adapters } = await renderConversation();

  await act(() => advanceTime(5 * 60_000));

  expect(adapters.system.setKeepAwake).toHaveBeenLastCalledWith(false);
});

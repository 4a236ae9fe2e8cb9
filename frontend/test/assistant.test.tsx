import { AppError } from '@shelfgrade/core/errors';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { waitForAbort } from './fakes/voice';
import { advanceTime, renderApp } from './renderApp';

// Reanimated's mock lacks this hook.
const frameCallback = { setActive: jest.fn() };
require('react-native-reanimated/mock').useFrameCallback = () => frameCallback;

const BRIEFING = {
  changes: [{ kind: 'sales', marketplace: 'DE', revenue: 548, previousRevenue: 690 }],
  steps: [
    {
      kind: 'alert',
      alertId: 'alert-1',
      alertType: 'suppressed',
      productName: 'Steel Bottle',
      marketplace: 'DE',
    },
  ],
  sources: [],
};

/** Returns the handlers of a thread whose every reply has `replyFields`. */
function createChatApi(replyFields) {
  const messages = [];
  const addMessage = (fields) => {
    messages.unshift({
      id: `message-${messages.length + 1}`,
      index: messages.length + 1,
      createdAtMs: Date.now(),
      isReported: false,
      sources: [],
      ...fields,
    });
    return messages[0];
  };
  return {
    getBriefing: () => BRIEFING,
    listChatMessages: () => ({ messages, nextCursor: null }),
    transcribeSpeech: jest.fn(() => ({ text: 'How are my sales?' })),
    sendChatMessage: jest.fn(({ text }) => ({
      question: addMessage({ role: 'user', text }),
      reply: addMessage({ role: 'assistant', text: 'They are steady.', ...replyFields }),
    })),
    clearChat: () => void messages.splice(0),
  };
}

async function renderAssistant(api = createChatApi()) {
  return { api, ...(await renderApp({ route: '/assistant', api })) };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(50);
}

async function sendQuestion(text) {
  fireEvent.changeText(screen.getByLabelText('Ask about your numbers'), text);
  await pressButton('Send');
}

describe('the orb', () => {
  it('wakes after a long press and speaks the briefing', async () => {
    const { voice } = await renderAssistant();

    const [longPress] = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
    act(() => fireGestureHandler(longPress));
    await advanceTime(50);

    expect(voice.speakText).toHaveBeenCalledWith(
      'Daily sales in Germany fell from €690 to €548. Start here: Get your offer shown again. Steel Bottle, Germany.',
      'en',
      expect.anything(),
    );
  });

  it('stops animating while another tab is open', async () => {
    await renderAssistant();
    expect(frameCallback.setActive).toHaveBeenLastCalledWith(true);

    fireEvent.press(screen.getByRole('tab', { name: 'Tools' }));
    await advanceTime(50);

    expect(frameCallback.setActive).toHaveBeenLastCalledWith(false);
  });

  it("wakes silently at a screen reader's activation", async () => {
    const { voice } = await renderAssistant();

    fireEvent(screen.getByRole('button', { name: 'Wake the assistant' }), 'accessibilityAction');

    expect(await screen.findByText('Get your offer shown again')).toBeOnTheScreen();
    expect(voice.speakText).not.toHaveBeenCalled();
  });
});

describe('the chat', () => {
  it('names the data of a reply, its age and what was missing', async () => {
    const sources = [
      { kind: 'sales', isMissing: false, updatedAtMs: Date.now() - 150 * 60_000 },
      { kind: 'unitCosts', isMissing: true },
    ];
    await renderAssistant(createChatApi({ sources }));

    await sendQuestion('Profit?');

    expect(screen.getByText('Sales · 2 h ago')).toBeOnTheScreen();
    expect(screen.getByText('Unit costs: data missing')).toBeOnTheScreen();
  });

  it('keeps the draft of a failed send and repeats its request ID', async () => {
    const { api } = await renderAssistant();
    api.sendChatMessage.mockRejectedValueOnce(new AppError('aiUnavailable'));

    await sendQuestion('Profit?');

    expect(screen.getByText(/The AI isn't answering/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ask about your numbers')).toHaveDisplayValue('Profit?');

    await pressButton('Send');

    expect(api.sendChatMessage).toHaveBeenNthCalledWith(2, api.sendChatMessage.mock.calls[0][0]);
  });

  it('saves a goal stated in the chat', async () => {
    const suggestedGoal = { text: 'Sell 900 units', metric: 'units', targetValue: 900 };
    const goals = [];
    await renderAssistant({
      ...createChatApi({ suggestedGoal }),
      listGoals: () => goals,
      saveGoal: ({ goalId, goal }) => void goals.push({ id: goalId, ...goal }),
    });
    await sendQuestion('My goal is 900 units');

    await pressButton('Save goal');

    expect(await screen.findByText('Goal saved')).toBeOnTheScreen();
    expect(goals).toEqual([{ id: 'message-2', ...suggestedGoal }]);
  });

  it("shows Amazon's reason for refusing a proposal and keeps Apply", async () => {
    const proposal = {
      id: 'proposal-1',
      sku: 'BOTTLE',
      marketplace: 'DE',
      productTitle: 'Bottle',
      before: { title: 'Bottle' },
      after: { title: 'Steel Bottle' },
      scoreBefore: 50,
      scoreAfter: 60,
      status: 'proposed',
    };
    const applyProposal = jest.fn(() => ({
      ...proposal,
      rejectionMessages: ['The brand is missing.'],
    }));
    await renderApp({
      route: '/assistant',
      settings: { assistantWriteAllowed: true },
      api: {
        ...createChatApi({ proposalId: 'proposal-1' }),
        getProposal: () => proposal,
        applyProposal,
      },
    });
    await sendQuestion('Suggest a title');

    await pressButton('Apply');

    expect(applyProposal).toHaveBeenCalledWith({ proposalId: 'proposal-1' });
    expect(screen.getByText('The brand is missing.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
  });

  it('clears the thread after a confirmation', async () => {
    await renderAssistant();
    await sendQuestion('Profit?');

    await pressButton('Clear conversation');
    await pressButton('Delete');

    expect(screen.queryByText('They are steady.')).toBeNull();
  });
});

describe('a voice conversation', () => {
  it('listens again when a tap interrupts the reply', async () => {
    const { voice } = await renderAssistant();
    voice.recordUtterance.mockResolvedValueOnce('YXVkaW8=');
    voice.speakText.mockImplementation((_text, _language, signal) => waitForAbort(signal));
    await pressButton('Start a voice conversation');

    await pressButton('Tap to interrupt');

    expect(voice.speakText).toHaveBeenCalledWith(
      'They are steady.',
      'en',
      expect.objectContaining({ aborted: true }),
    );
    expect(screen.getByText('Listening…')).toBeOnTheScreen();
  });

  it('stops in the background and discards the recording', async () => {
    const { voice, api } = await renderAssistant();
    voice.recordUtterance.mockImplementation(({ signal }) =>
      waitForAbort(signal).then(() => 'YXVkaW8='),
    );
    await pressButton('Start a voice conversation');

    for (const appState of ['background', 'active']) {
      AppState.currentState = appState;
      act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
      await advanceTime(50);
    }

    expect(screen.getByText('Tap the orb to talk')).toBeOnTheScreen();
    expect(api.transcribeSpeech).not.toHaveBeenCalled();
  });

  it('puts the transcript of a failed turn into the composer', async () => {
    const { voice, api } = await renderAssistant();
    voice.recordUtterance.mockResolvedValueOnce('YXVkaW8=');
    api.sendChatMessage.mockRejectedValueOnce(new AppError('aiUnavailable'));

    await pressButton('Start a voice conversation');

    expect(screen.getByText(/The AI isn't answering/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ask about your numbers')).toHaveDisplayValue('How are my sales?');
  });

  it('explains a denied microphone and links to the system settings', async () => {
    const { voice, openSystemSettings } = await renderAssistant();
    voice.requestMicrophonePermission.mockResolvedValue(false);

    await pressButton('Start a voice conversation');
    await pressButton('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
    expect(voice.recordUtterance).not.toHaveBeenCalled();
  });
});

describe('the goal form', () => {
  async function submitGoal(targetText) {
    const saveGoal = jest.fn();
    await renderApp({
      route: '/assistant-overview?section=goals',
      api: { listGoals: () => [], saveGoal },
    });
    await pressButton('Add a goal');
    fireEvent.changeText(screen.getByLabelText('Goal'), ' Grow ');
    fireEvent.changeText(screen.getByLabelText('Target for 30 days'), targetText);
    fireEvent.changeText(screen.getByLabelText('Due date (optional)'), '31.3.27');
    await pressButton('Save goal');
    return saveGoal;
  }

  it('accepts a German amount and date', async () => {
    const saveGoal = await submitGoal('25.000,50 €');

    expect(saveGoal.mock.calls[0][0].goal).toEqual({
      text: 'Grow',
      metric: 'revenue',
      marketplace: 'DE',
      targetValue: 25_000.5,
      dueDate: '2027-03-31',
    });
  });

  it('names an ambiguous amount and sends nothing', async () => {
    const saveGoal = await submitGoal('25,000');

    expect(screen.getByText(/Leave out the thousands separator/)).toBeOnTheScreen();
    expect(saveGoal).not.toHaveBeenCalled();
  });
});

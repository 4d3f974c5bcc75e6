export interface WidgetInstructions {
  steps: string[];
  widgetNote: string;
  shortcutNote: string;
}

export const IOS_INSTRUCTIONS: WidgetInstructions = {
  steps: [
    'Touch and hold the Home Screen or Lock Screen, then add a widget.',
    'Find Countalong and pick a size.',
    'Touch and hold the widget, tap Edit Widget and choose a counter.',
  ],
  widgetNote:
    "Widgets need iOS 17. Your own taps show at once; other people's arrive when iOS refreshes the widget, a few times an hour at most.",
  shortcutNote:
    'Find these in the Shortcuts app under Countalong. They work with Siri, the Action button and automations.',
};

export const ANDROID_INSTRUCTIONS: WidgetInstructions = {
  steps: [
    'Touch and hold the home screen, then tap Widgets.',
    'Drag Countalong onto the home screen and choose a counter.',
    'Touch and hold the widget to resize it.',
  ],
  widgetNote:
    "Your own taps show at once; other people's arrive when Android refreshes the widget, about every 15 minutes.",
  shortcutNote:
    'Touch and hold the Countalong icon to run one, or to add it to your home screen for one counter.',
};

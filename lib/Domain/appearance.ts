export const COLOUR_NAMES = [
  'navy',
  'rose',
  'orange',
  'amber',
  'green',
  'teal',
  'violet',
  'slate',
] as const;
export type ColourName = (typeof COLOUR_NAMES)[number];

export const BACKGROUND_NAMES = [
  'plain',
  'waves',
  'mountains',
  'stars',
  'confetti',
  'blossoms',
  'city',
] as const;
export type BackgroundName = (typeof BACKGROUND_NAMES)[number];

/** FontAwesome solid icon names that a counter can use. */
export const ICON_NAMES = [
  'plus-minus',
  'hourglass-half',
  'fire',
  'heart',
  'cake-candles',
  'gift',
  'champagne-glasses',
  'ring',
  'baby',
  'graduation-cap',
  'plane',
  'umbrella-beach',
  'mountain',
  'car',
  'house',
  'briefcase',
  'rocket',
  'music',
  'film',
  'gamepad',
  'dice',
  'trophy',
  'futbol',
  'dumbbell',
  'person-running',
  'bicycle',
  'seedling',
  'droplet',
  'pills',
  'ban-smoking',
  'mug-hot',
  'utensils',
  'book',
  'door-open',
  'users',
  'box',
  'paw',
  'tree',
  'moon',
  'star',
] as const;
export type IconName = (typeof ICON_NAMES)[number];

/** Icon of a counter created without one, by counter type. */
export const DEFAULT_ICONS = {
  up_down: 'plus-minus',
  countdown: 'hourglass-half',
  days_since: 'fire',
} as const;

export const DEFAULT_BACKGROUND: BackgroundName = 'plain';

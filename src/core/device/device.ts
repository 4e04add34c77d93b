type Unsubscribe = () => void;

/** Delivers messages to the app's other windows, and not to the sender. */
export type WindowChannel<Message> = {
  postMessage: (message: Message) => void;
  subscribe: (listener: (message: Message) => void) => Unsubscribe;
};

/** `inactive` is iOS only: the app is under the app switcher or a system prompt. */
export type LifecycleState = 'foreground' | 'inactive' | 'background';

/** Whether the user is in any of the app's windows. */
export type Presence = 'present' | 'away' | 'inSystemPrompt';

export type LocaleSettings = {
  languageTag: string;
  timeZone: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
};

/** What the app needs from the operating system or browser that hosts it. */
export type Device = {
  getLocaleSettings: () => LocaleSettings;
  /** What precedes a screen's address in a link that opens this app from outside. */
  linkPrefix: string;
  /** Outside the foreground, the process can end without further notice. */
  subscribeToLifecycle: (listener: (state: LifecycleState) => void) => Unsubscribe;
  subscribeToPresence: (listener: (presence: Presence) => void) => Unsubscribe;
  setAppSwitcherCovered: (isCovered: boolean) => Promise<void>;
  /** Opens `link` in a new window. It is `null` on phones and tablets, which have one window. */
  openWindow: ((link: string) => void) | null;
  openWindowChannel: <Message>(name: string) => WindowChannel<Message>;
  /** Wraps a picker, share sheet or permission prompt, so that it does not count as leaving. */
  runSystemPrompt: <Result>(openPrompt: () => Promise<Result>) => Promise<Result>;
  getRandomBytes: (byteCount: number) => Uint8Array;
  copyText: (text: string) => Promise<void>;
};

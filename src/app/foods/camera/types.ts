export type CameraAccess = 'granted' | 'denied' | 'unavailable';

/** What differs between phones and browsers before `CameraView` can scan. */
export type CameraSupport = {
  /** Shows the system's prompt if the user has not yet decided. */
  requestAccess: () => Promise<CameraAccess>;
  /** Tells the user how to allow the camera after a denial. */
  deniedInstructions: string;
  /** Absent where an app cannot open the settings. */
  openSettings?: () => Promise<void>;
  hasTorch: boolean;
};

/** Credentials of this device. They are kept apart from the journal and never leave with it. */
export type SecretStore = {
  getSecret: (name: string) => Promise<string | null>;
  setSecret: (name: string, value: string) => Promise<void>;
  deleteSecret: (name: string) => Promise<void>;
};

/** The connection as the system reports it. Being online does not prove that a host answers. */
export type Network = {
  isOnline: () => Promise<boolean>;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};

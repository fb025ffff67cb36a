export interface Clock {
  getNow(): Date;
  /** Calls `listener` whenever the Zurich date may have changed. Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
}

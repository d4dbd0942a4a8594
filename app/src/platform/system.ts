export type Cancel = () => void;

export type System = {
  /** What the owner calls this phone, for the manager's list of devices. */
  deviceName: string;
  /** The phone's languages as BCP 47 tags, the preferred one first. */
  languages(): string[];
  /** The phone's own wall clock in epoch milliseconds. Its user can change it. */
  now(): number;
  after(ms: number, run: () => void): Cancel;
  /** From 0 up to 1, for jitter. */
  random(): number;
  randomId(): string;
  onActiveChange(listener: (inForeground: boolean) => void): Cancel;
  openSettings(): Promise<void>;
};

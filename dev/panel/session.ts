/** What the panel's server tells its page. */
export type DemoSession = {
  apiUrl: string;
  /** Each is its own origin, which gives each phone its own storage. */
  phoneUrls: string[];
  timezone: string;
};

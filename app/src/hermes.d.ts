// Hermes has only some of ES2023, so the app compiles against ES2022 and what is declared here.
declare global {
  interface ReadonlyArray<T> {
    findLast(matches: (item: T) => unknown): T | undefined;
  }
  interface Array<T> {
    findLast(matches: (item: T) => unknown): T | undefined;
  }
}

export {};

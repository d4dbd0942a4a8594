export * from "./exceptions.ts";
export * from "./groupBy.ts";
export * from "./records.ts";

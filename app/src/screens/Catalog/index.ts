export { CatalogScreen } from "./CatalogScreen.tsx";

export type CatalogParams = { areaId: string } | undefined;

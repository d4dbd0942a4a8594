export { createNodePhone, type NodePhone } from "./phone.ts";
export { uniqueJpeg } from "./photos.ts";
export { realTime, virtualTime, type Time, type VirtualTime } from "./time.ts";
export { captureOn, readyPhone } from "./work.ts";

import type { Markup } from "./markup.ts";

/** Logs are often printed in black and white, so no meaning rests on colour alone. */
export const STYLE: Markup = {
  html: `
@page {
  margin: 13mm 12mm 15mm;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #5b584c; }
}
* { box-sizing: border-box; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
body { font: 8.5pt/1.22 "Helvetica Neue", Roboto, Arial, sans-serif; color: #1a1c17; }
h1 { font-size: 20pt; line-height: 1.15; }
h2 { margin: 16pt 0 5pt; font-size: 11pt; break-after: avoid; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt;
  padding-bottom: 8pt; border-bottom: 2pt solid #15603f; }
header > :last-child { flex: none; text-align: right; }
header b { font-size: 11pt; }
.brand { color: #15603f; }
.muted { color: #5b584c; font-weight: 400; }
.failed { color: #b02323; font-weight: 700; }

.summary { display: flex; gap: 24pt; }
.summary > * { flex: 1; }
.headline b { margin-right: 6pt; font-size: 26pt; line-height: 1; }
.chart { display: flex; gap: 5pt; margin-top: 10pt; text-align: center; font-size: 7.5pt; }
.chart > * { flex: 1; white-space: nowrap; }
.track { display: flex; align-items: flex-end; height: 62pt; margin: 2pt 0; background: #ecece6; }
.track div { flex: 1; background: #15603f; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 2pt 4pt; text-align: left; vertical-align: top; overflow-wrap: break-word; }
thead { display: table-header-group; }
tbody { break-inside: avoid; border-bottom: 0.5pt solid #c9c7bd; }
.columns th { border-bottom: 0.75pt solid #1a1c17; color: #5b584c; font-size: 7.5pt; }
.figure { text-align: right; white-space: nowrap; }

/* WebKit doesn't repeat a table's head, so a table moves whole to the next page if it can. */
.log { margin-top: 10pt; break-inside: avoid; }
.log td { padding-top: 1pt; padding-bottom: 1pt; }
.log .figure { padding-right: 10pt; }
.title th { padding-top: 4pt; border-top: 1.5pt solid #1a1c17; }
.title div { display: flex; justify-content: space-between; gap: 12pt; font-size: 9.5pt; }
.notes td { font-size: 7.5pt; font-style: italic; }
.manual { background: #fbd978; }
.manual .method { font-weight: 700; }
.voided .struck { text-decoration: line-through; }
p .manual { padding: 1pt 4pt; }
`,
};

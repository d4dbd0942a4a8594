/** The app's dark theme, sized by the screen so that it reads from across a counter. */
export const STYLE = `
* { box-sizing: border-box; margin: 0; }
html { font: calc(8px + 1.4vw)/1.3 system-ui, "Segoe UI", Roboto, sans-serif; }
body { padding: 1rem 1.25rem; background: #0d1512; color: #f4f1e8; }
h1 { font-size: 1.5rem; line-height: 1.2; }
h2 { font-size: 1.25rem; }
button, input { width: 100%; min-height: 48px; padding: 0.6em; border: 0; border-radius: 0.5em; font: inherit; }
.good { color: #4cc792; }
.warn { color: #f0c060; }
.bad { color: #ff8a80; }
.muted, .voided b { color: #a3b2a8; }
.voided b { text-decoration: line-through; }

form, #change, .problem { display: none; }
.asking form, .showing #change, .wrong #wrong, .limited #limited, .lost #lost,
.showing.lost #stale, .showing.limited #stale { display: block; }

form { max-width: 20em; margin: 12vh auto 0; font-size: 22px; }
form h1 { margin: 0.2em 0 1em; font-size: 1.4em; }
form p { margin-top: 0.5em; font-size: 0.75em; }
input { margin-top: 0.3em; background: #22322b; color: inherit; font-size: 1.5em;
  letter-spacing: 0.2em; text-align: center; text-transform: uppercase; }
form button { margin-top: 1em; background: #4cc792; color: #0d1512; font-weight: 600; }
#change { width: auto; margin: 1rem auto 0; background: #17231e; color: #a3b2a8; font-size: 16px; }
#stale { margin-bottom: 0.75rem; padding: 0.6rem 1rem; border-radius: 0.6rem;
  background: #f0c060; color: #0d1512; font-weight: 700; }

header { display: flex; align-items: center; justify-content: space-between; }
.heard { margin-left: 1rem; text-align: right; }
.heard span { display: block; font-size: 0.75rem; }
.heard b { font-size: 1.5rem; white-space: nowrap; }
.notices { display: flex; flex-wrap: wrap; margin: 0.5rem -0.25rem; }
section { flex: 1 1 14rem; margin: 0.25rem; padding: 0.7rem 1rem; border-radius: 0.6rem; }
section p { color: #f4f1e8; }
section.good { background: #173b2c; }
section.warn { background: #3a3118; }
section.bad { background: #40211f; }
.empty { padding: 3rem 1rem; border-radius: 0.6rem; background: #17231e; text-align: center; }

table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th { color: #a3b2a8; font-size: 0.75rem; font-weight: 500; text-align: left; }
th, td { padding: 0.35rem 1.2vw; }
td { border-top: 2px solid #22322b; }
.name { word-break: break-word; }
.figure { text-align: right; }
td.figure { font-size: 1.4rem; }
mark { padding: 0.1em 0.5em; border-radius: 0.4em; background: #3a3118; color: #f0c060; font-size: 0.75rem; }
@media (min-width: 700px) {
  td { white-space: nowrap; }
  td.name { width: 100%; white-space: normal; }
}
`;

/** Rules that put the events of the tables matching `selector` on a second line of each row. */
const buildStackedRules = (selector, maxWidth) => `@media screen and (max-width: ${maxWidth}px) {
  ${selector} tr { display: flex; flex-wrap: wrap; border-bottom: 1px solid #e2e3ef; }
  ${selector} tr > [class] { flex: 1 0 44px; order: 1; border: 0; padding: 4px 6px 4px 0; }
  ${selector} tr > .rank { flex: 0 0 44px; order: 0; padding-left: 6px; }
  ${selector} tr > .name { flex: 0 0 calc(100% - 124px); order: 0; min-width: 0; max-width: none; }
  ${selector} tr > .total { flex: 0 0 80px; order: 0; }
}`;

// The results sheet is read outside the app, so it has fixed colours and system fonts.
export const REPORT_STYLESHEET = `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; padding: 24px; background: #f3f4fb; color: #191a2e;
  font: 15px/1.35 system-ui, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; }
article { max-width: 920px; margin: 0 auto 24px; background: #fff; border-radius: 16px;
  overflow: hidden; }
header { padding: 24px; background: #33339c; color: #fff; border-bottom: 4px solid #ffc94d; }
h1, h2, p { margin: 0; overflow-wrap: anywhere; }
h1 { font-size: 28px; line-height: 1.2; }
header p { margin-top: 4px; color: #e3e3fc; }
h2 { padding: 20px 24px 0; font-size: 18px; break-after: avoid; }
h2 + p { padding: 2px 24px 8px; color: #5a5d78; break-after: avoid; }
.scroll { overflow-x: auto; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
thead { display: table-header-group; }
tr { break-inside: avoid; }
th, td { padding: 8px 12px; border-bottom: 1px solid #e2e3ef; text-align: right; }
td { white-space: nowrap; }
thead th { color: #5a5d78; font-size: 13px; vertical-align: bottom; border-bottom-width: 2px; }
.rank { width: 1%; padding-left: 24px; text-align: center; }
td.rank span { display: inline-block; min-width: 28px; border-radius: 14px; font-size: 13px;
  font-weight: 700; line-height: 28px; }
.gold { background: #ffc94d; }
.silver { background: #d5d8e2; }
.bronze { background: #e9b68c; }
.name { max-width: 16em; text-align: left; overflow-wrap: break-word; }
.total { padding-right: 24px; font-weight: 700; }
.teams .score, .gymnasts .score, .teams .ranked, .gymnasts .ranked { width: 11%; }
.ranked { background: #e3e3fc; color: #1d1b6b; }
small { display: block; color: #5a5d78; font-size: 12px; font-weight: 400; }
.first small { color: #3f3db8; font-weight: 700; }
tbody tr > :not(.rank) { vertical-align: top; }
.code, .wide .full { display: none; }
.wide .code { display: inline; }
.wide .score { padding-inline: 6px; }
.wide .score, .wide .ranked { width: auto; }
.key { padding: 16px 24px; color: #5a5d78; font-size: 12px; break-before: avoid; }
footer { padding-bottom: 16px; color: #5a5d78; font-size: 12px; text-align: center; }
@media screen and (max-width: 640px) {
  body { padding: 0; font-size: 12px; }
  article { border-radius: 0; }
  header { padding: 16px 12px; }
  h1 { font-size: 22px; }
  h2, h2 + p, .key { padding-inline: 12px; }
  th, td { padding: 8px 3px; }
  thead th, small { font-size: 11px; }
  .rank { padding-left: 6px; }
  .total { padding-right: 8px; }
  .full { display: none; }
  .code { display: inline; }
}
${buildStackedRules('.wide', 860)}
${buildStackedRules('.teams', 640)}
${buildStackedRules('.gymnasts', 359)}
@page { margin: 14mm; }
@media print {
  body { padding: 0; background: none; font-size: 12px; }
  article { max-width: none; border-radius: 0; overflow: visible; }
  header { padding: 0 0 10px; background: none; color: #33339c; break-after: avoid; }
  header p { color: #5a5d78; }
  h2, h2 + p, .key { padding-inline: 0; }
  .scroll { overflow: visible; }
  .short { break-inside: avoid; }
  th, td, .rank, .total { padding: 3px 6px; }
  thead th, small { font-size: 10px; }
}`;

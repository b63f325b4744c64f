/* A stack card that has the size of the body grows like a web page, so its lists would not scroll. */
html body {
  height: 1px;
}

.preview {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dcdde8;
  color: #191a2e;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
.phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: #33339c;
}
.phone > * {
  min-width: 0;
}
body:not(.launched) .phone {
  cursor: progress;
}
.panel {
  display: none;
  width: 240px;
  gap: 12px;
}
.panel fieldset {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 12px;
  border: 1px solid #a9abc0;
  border-radius: 12px;
}
.panel label {
  display: flex;
  gap: 8px;
}
:is(.panel, .outbox) :is(h2, h3, p, ul, pre) {
  margin: 0;
}
:is(.panel, .outbox) p {
  color: #4a4d66;
}
:is(.panel, .outbox) :is(button, a) {
  padding: 10px 14px;
  border: 1px solid #a9abc0;
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}
.outbox[open] {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  box-sizing: border-box;
  width: 720px;
  max-width: calc(100% - 16px);
  border: 0;
  border-radius: 16px;
  color: inherit;
}
.outbox::backdrop {
  background: rgb(0 0 0 / 55%);
}
.outbox ul {
  display: grid;
  gap: 8px;
  padding: 0;
}
.outbox :is(form, li) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.outbox :is(h2, strong) {
  flex: 1;
  overflow-wrap: anywhere;
}
.outbox :is(pre, iframe, img) {
  box-sizing: border-box;
  width: 100%;
  border: 1px solid #dcdde8;
  border-radius: 8px;
}
.outbox pre {
  padding: 12px;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.outbox iframe {
  height: 60vh;
}
.outbox img {
  max-height: 60vh;
  object-fit: contain;
}
.date-picker {
  margin-top: 8px;
  padding: 12px;
  border: 1px solid #8386a0;
  border-radius: 12px;
  font: inherit;
}
@media (min-width: 1100px) {
  .phone {
    width: 390px;
    height: min(844px, 100% - 48px);
    border-radius: 32px;
    box-shadow: 0 0 0 10px #191a2e;
  }
  .panel {
    display: grid;
  }
}

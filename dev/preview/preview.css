.system-dialog,
.scanner {
  font:
    15px Roboto,
    system-ui,
    sans-serif;
}
.system-dialog {
  width: 240px;
  padding: 8px 24px 12px;
  border: 0;
  border-radius: 24px;
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
.system-dialog p {
  font-size: 18px;
}
.system-dialog input {
  box-sizing: border-box;
  width: 100%;
  height: 48px;
  padding: 0 12px;
  font: inherit;
}
.system-dialog menu {
  display: flex;
  flex-direction: row-reverse;
  margin: 12px -12px 0;
  padding: 0;
}
.system-dialog button {
  min-width: 64px;
  height: 48px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: #0b57d0;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
.scanner {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
  align-items: center;
  justify-content: center;
  background: radial-gradient(#39434d, #161c22);
}
.scanner[data-torch='true'] {
  background: radial-gradient(#a39f8e, #2b3036);
}
.scanner > * {
  box-sizing: border-box;
  width: 136px;
  height: 32px;
  padding: 0 12px;
  border: 1px solid #8b95a1;
  border-radius: 16px;
  background: rgb(0 0 0 / 55%);
  color: #fff;
  font: inherit;
  font-size: 13px;
  text-align: center;
}
.scanner > button {
  cursor: pointer;
}

/* In a browser, navigators hide a covered screen with `display: none`. On a phone it keeps its layout,
   which virtualised lists and the bottom sheet rely on. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

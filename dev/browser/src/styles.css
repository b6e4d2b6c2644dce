/* The transform makes the body the containing block of modals too. */
html {
  color-scheme: light dark;
  background: light-dark(#dce5e9, #040c10);
}
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}

.notification-tray {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
}
.notification-tray button {
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #0b2530;
  color: #fff;
  font:
    14px/1.35 Inter_400Regular,
    sans-serif;
  text-align: left;
  white-space: pre-line;
  box-shadow: 0 4px 16px #0006;
}
.notification-tray button::first-line {
  font-family: Inter_600SemiBold, sans-serif;
}

.map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: light-dark(#c4e3ee, #0c2a38);
}
.map .land {
  fill: light-dark(#f1ebdc, #22343a);
  stroke: light-dark(#b9c7c4, #3b535c);
}
.map .marker {
  box-sizing: border-box;
  height: 100%;
  border: 3px solid #fff;
  border-radius: 50%;
  color: #0b2530;
  font:
    15px/34px Inter_600SemiBold,
    sans-serif;
  text-align: center;
  box-shadow: 0 1px 4px #0005;
}

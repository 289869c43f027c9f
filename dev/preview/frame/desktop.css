.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: #e9edf2;
  color: #1a1a1a;
  font:
    14px/20px Roboto,
    sans-serif;
}
.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 10px solid #16181c;
  border-radius: 40px;
  background: #fff;
  box-shadow: 0 24px 60px rgb(20 30 50 / 0.25);
}

.panel {
  display: grid;
  gap: 12px;
  width: 372px;
  max-height: 100vh;
  overflow-y: auto;
}
.panel h1 {
  margin: 0;
  font-size: 28px;
  line-height: 32px;
}
.panel h2 {
  margin: 0;
  font-size: 16px;
  font-weight: 600;
}
.panel p {
  margin: 0;
  color: #565b63;
}
.panel section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 12px;
  background: #fff;
}
.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.panel .buttons {
  display: flex;
  gap: 4px;
}
.panel button {
  flex: auto;
  height: 36px;
  padding: 0 8px;
  border: 1px solid #d5d9e0;
  border-radius: 8px;
  background: #fff;
  font: 500 13px Roboto;
  cursor: pointer;
}
.panel button:hover {
  background: #e3f2fd;
}
.panel button[aria-pressed='true'] {
  border-color: #0066d6;
  background: #0066d6;
  color: #fff;
}
.panel output {
  width: 52px;
  text-align: right;
  font-weight: 600;
}
.panel [type='range'] {
  flex: 1;
  accent-color: #0066d6;
}
.panel .coordinate {
  display: grid;
  flex: 1;
  gap: 4px;
  color: #565b63;
  text-transform: capitalize;
}
.panel .coordinate input {
  box-sizing: border-box;
  width: 100%;
  height: 36px;
  padding: 0 8px;
  border: 1px solid #d5d9e0;
  border-radius: 8px;
  font: inherit;
}
.panel [role='switch'] {
  appearance: none;
  width: 46px;
  height: 28px;
  margin: 0;
  border-radius: 14px;
  background: radial-gradient(circle, #fff 10px, transparent 11px) 0 / 28px no-repeat #aeaeb2;
  cursor: pointer;
  transition: background 0.15s;
}
.panel [role='switch']:checked {
  background-color: #0066d6;
  background-position: 100%;
}

@media (max-width: 859px) {
  .phone {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
  .panel {
    display: none;
  }
}

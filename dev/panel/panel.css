body {
  background: #050505;
}

#dev-toggle {
  position: fixed;
  top: 0;
  left: calc(50% - 22px);
  z-index: 2;
  width: 44px;
  border-radius: 0 0 8px 8px;
  background: #2b2b2b;
  color: #f5f5f5;
  font: 700 9px/13px system-ui;
  letter-spacing: 1px;
}

#dev-panel {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: none;
  padding: 20px 12px;
  overflow-y: auto;
  background: #050505;
  color: #a6a6a6;
  color-scheme: dark;
  font: 13px/18px system-ui;
}

#dev-panel[data-open='true'] {
  display: block;
}

#dev-panel .sections {
  columns: 270px;
  column-gap: 10px;
}

#dev-panel section {
  margin-bottom: 10px;
  break-inside: avoid;
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 12px;
  border: 1px solid #2b2b2b;
  border-radius: 14px;
  background: #0e0e0e;
}

#dev-panel h2 {
  color: #cafd00;
  font-size: 11px;
  letter-spacing: 2px;
  text-transform: uppercase;
}

#dev-panel :is(label, p, .button-row) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

#dev-panel :is(select, button) {
  padding: 5px 8px;
  border-radius: 8px;
  background: #222;
  color: #f5f5f5;
}

#dev-panel select {
  width: 55%;
}

#dev-panel .button-row {
  flex-wrap: wrap;
}

#dev-panel button {
  flex-grow: 1;
}

#dev-panel button:hover {
  background: #333;
}

#dev-panel :is(output, li:first-child) {
  color: #f5f5f5;
}

#dev-panel ol {
  height: 90px;
  overflow-y: auto;
}

#dev-panel ol:empty::before {
  content: 'Nothing yet';
}

@media (min-width: 800px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
  }

  body > #root {
    flex: none;
    box-sizing: content-box;
    width: 390px;
    height: min(844px, 100vh - 40px);
    overflow: hidden;
    border: 8px solid #2b2b2b;
    border-radius: 32px;
  }

  #dev-toggle {
    display: none;
  }

  #dev-panel {
    position: static;
    display: block;
    width: min(600px, 100vw - 480px);
    height: min(860px, 100vh - 24px);
    padding: 0;
  }
}

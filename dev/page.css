@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}
#app {
  display: flex;
  overflow: hidden;
}

/* A phone draws no focus ring around a text field. */
#app :is(input, textarea),
[aria-modal] :is(input, textarea) {
  outline: none;
}

#panel {
  position: fixed;
  z-index: 10000;
  top: 30%;
  left: 0;
  max-height: 70%;
  overflow: auto;
  border-radius: 0 8px 8px 0;
  background: #fff;
  box-shadow: 0 1px 6px #0004;
  color: #222;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#panel summary {
  cursor: pointer;
  font-weight: 700;
}
#panel details[open] {
  width: 250px;
  padding: 16px;
}
#panel details:not([open]) summary {
  width: 6px;
  height: 44px;
  overflow: hidden;
  background: #666;
  font-size: 0;
  list-style: none;
}
#panel h2 {
  margin: 16px 0 4px;
  color: #666;
  font-size: 12px;
  text-transform: uppercase;
}
#panel :is(button, label) {
  display: flex;
  box-sizing: border-box;
  width: 100%;
  min-height: 28px;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#panel button {
  margin-top: 6px;
  padding: 6px 10px;
  border: 1px solid #ddd;
  border-radius: 8px;
  background: #fafafa;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

/* The body is the phone. Its transform makes it the containing block of modals. */
@media (min-width: 760px) {
  html {
    display: grid;
    place-items: center;
    contain: paint;
    background: #e9e6e2;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translateX(-150px);
    box-shadow: 0 0 0 8px #222;
    border-radius: 20px;
  }
  #app,
  body > div > div,
  [aria-modal] {
    overflow: clip;
    border-radius: 20px;
  }
  #panel {
    top: 0;
    left: calc(100% + 36px);
    max-height: 100%;
    border-radius: 12px;
  }
  #panel details:not([open]) summary {
    width: max-content;
    height: auto;
    padding: 16px;
    background: none;
    font-size: inherit;
  }
}

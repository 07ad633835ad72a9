@font-face { font-family: Barlow-Regular; src: url('../assets/fonts/Barlow-Regular.ttf'); }
@font-face { font-family: Barlow-SemiBold; src: url('../assets/fonts/Barlow-SemiBold.ttf'); }
@font-face { font-family: Barlow-Bold; src: url('../assets/fonts/Barlow-Bold.ttf'); }
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  line-gap-override: 0%;
}

html, body, #root { height: 100%; margin: 0; }
#root { display: flex; overflow: hidden; }
* { scrollbar-width: none; text-rendering: geometricPrecision; }

/* A phone detaches the tabs that are out of sight. A browser would go on drawing and focusing them. */
[style*='z-index: -1'] { content-visibility: hidden; }

aside { display: none; }

/* On a wide window the body is the phone. Its transform keeps modals, which are fixed, inside. */
@media (min-width: 900px) {
  html { display: grid; place-items: center; background: light-dark(#e3ded2, #2a2722); }
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 28px;
    box-shadow: 0 0 0 8px #000, 0 24px 64px #0006;
    transform: translateZ(0);
  }
  #root, body > div > div { border-radius: 28px; clip-path: inset(0 round 28px); }
  aside {
    display: block;
    position: absolute;
    top: 24px;
    left: calc(100% + 40px);
    width: 200px;
    font: 16px/1.4 Barlow-Regular;
  }
  aside strong { font: 28px Barlow-Bold; }
  aside a { color: light-dark(#6b4600, #e8b54a); font-family: Barlow-SemiBold; }
}

@font-face {
  font-family: Figtree-Medium;
  src: url('/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree-Bold;
  src: url('/Figtree-Bold.ttf');
}
@font-face {
  font-family: Figtree-ExtraBold;
  src: url('/Figtree-ExtraBold.ttf');
}

html {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

body {
  margin: 0;
  background: light-dark(#e6ece8, #060907);
}

/* As on a phone, dragging or holding selects no text outside an input. */
#root {
  position: fixed;
  inset: 0;
  display: flex;
  user-select: none;
}

/* iOS scroll indicators take no layout width. */
[data-testid='phone-screen'] * {
  scrollbar-width: none;
}

#loader {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: 24px;
  background: inherit;
  color: light-dark(#111827, #f9fafb);
  text-align: center;
}

#loader img {
  border-radius: 20px;
}

#loader-title {
  margin: 24px 0 8px;
  font:
    26px Figtree-ExtraBold,
    sans-serif;
}

#loader-hint {
  margin: 0 0 28px;
  color: light-dark(#5b6572, #9ca3af);
  font:
    15px/22px Figtree-Medium,
    sans-serif;
}

#loader-progress {
  width: 200px;
  height: 6px;
  border-radius: 3px;
  background: linear-gradient(#10b981, #10b981) 0 / 40% no-repeat
    light-dark(#cfd9d3, #24382d);
  animation: slide 1s ease-in-out infinite alternate;
}

#loader-error {
  box-sizing: border-box;
  max-width: min(860px, 100%);
  margin: 0;
  padding: 20px;
  overflow: auto;
  border-radius: 16px;
  background: light-dark(#ffffff, #15201a);
  color: light-dark(#b91c1c, #f87171);
  font-size: 13px;
  text-align: left;
  white-space: pre-wrap;
}

@keyframes slide {
  to {
    background-position: 100%;
  }
}

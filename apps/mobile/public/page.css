html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* A pull past the top of a list must not reload the app in the middle of a bag. */
html,
body {
  overflow: hidden;
  overscroll-behavior: none;
  touch-action: manipulation;
}

#root {
  display: flex;
}

#splash {
  position: fixed;
  inset: 0;
  background: #14632f url('icon-512.png') center / 200px no-repeat;
}

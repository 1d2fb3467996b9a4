@tailwind base;
@tailwind components;
@tailwind utilities;

/* Lets a browser's own date, time and select controls follow the theme. */
html {
  color-scheme: light dark;
}

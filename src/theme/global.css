@tailwind base;
@tailwind components;

/* As on a phone, flexible text may be narrower than its longest word. Utilities override this. */
.flex-1 {
  min-width: 0;
}

@tailwind utilities;

/* Lets a browser's own date, time and select controls follow the theme. */
html {
  color-scheme: light dark;
}

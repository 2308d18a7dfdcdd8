@import 'tailwindcss';

@theme {
  --color-screen: light-dark(#f8fafc, #0f172a);
  --color-card: light-dark(#ffffff, #1e293b);
  --color-line: light-dark(#e2e8f0, #334155);
  --color-outline: light-dark(#8593a8, #64748b);
  --color-ink: light-dark(#1e293b, #f1f5f9);
  --color-soft: light-dark(#5b6b82, #94a3b8);
  --color-primary: light-dark(#047857, #34d399);
  --color-tint: light-dark(#d1fae5, #064e3b);
  --color-error: light-dark(#b91c1c, #fca5a5);
  --color-paper: #f3eee3;
}

:root {
  color-scheme: light dark;
}

body {
  @apply bg-screen text-ink;
}

@utility card {
  @apply rounded-xl border border-line bg-card p-4;
}

@utility control {
  @apply min-h-11 w-full rounded-lg border border-outline bg-card px-3 font-normal;
}

@tailwind base;
@tailwind components;
@tailwind utilities;

/* In the components layer, so that a taller `min-h-*` utility always wins over it. */
@layer components {
  .touch-target {
    @apply min-h-11 min-w-11;
  }
}

export interface Variant {
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  /** Storybook globals, in URL syntax. */
  globals: string;
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

const VARIANTS: Record<string, Variant> = {
  light: { viewport: PHONE, colorScheme: 'light', globals: 'language:en' },
  dark: { viewport: PHONE, colorScheme: 'dark', globals: 'language:en' },
  french: {
    viewport: SMALL_PHONE,
    colorScheme: 'light',
    globals: 'language:fr',
  },
  large: {
    viewport: SMALL_PHONE,
    colorScheme: 'light',
    globals: 'textScale:200',
  },
};

export function getVariant(name: string): Variant {
  if (!Object.hasOwn(VARIANTS, name)) {
    throw new Error(
      `--variants takes ${Object.keys(VARIANTS).join(', ')}; got "${name}"`,
    );
  }
  return VARIANTS[name];
}

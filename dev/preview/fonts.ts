import { fonts } from '../../src/theme';

/** Registers each weight under its PostScript name, as the native projects do. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.values(fonts).map(
    name => new FontFace(name, `url(/vendor/fonts/${name}.woff2)`),
  );

  for (const fontFace of await Promise.all(
    fontFaces.map(face => face.load()),
  )) {
    document.fonts.add(fontFace);
  }
}

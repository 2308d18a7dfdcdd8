import { leaf, polar, polygon, ringOf, star } from './outlines';
import { darker } from './palette';
import { around, circle, line, mirrored, path, pen, placed, times } from './svg';

/** A printer's rule with a diamond, centred on the point. */
export const rule = (x: number, y: number, width: number, ink: string): string =>
  placed(
    x,
    y,
    path(star(4, 9, 4), ink) +
      mirrored(circle(18, 0, 2.6, ink) + path(`M28-1.6L${width / 2} 0L28 1.6Z`, ink)),
  );

/** A pair of scrolls, 240 across, centred on the point. */
export const flourish = (x: number, y: number, ink: string, scale = 1): string =>
  placed(
    x,
    y,
    path(leaf(26, 9), ink) +
      mirrored(
        path(
          'M0 4C18-26 54-22 50-4C47 8 30 4 36-6M0 4C36 22 70 4 88-6S122-6 116 5S98 8 104 0',
          pen(ink, 2.6),
        ) + placed(62, 8, path(leaf(26, 7), ink), 112),
      ),
    0,
    scale,
  );

/** Scrollwork for a top left corner, reaching about 90 along each side. */
export const cornerScroll = (ink: string): string =>
  placed(
    0,
    0,
    path(leaf(52, 13), ink) +
      mirrored(
        path('M0 0C10-26 40-26 44-46S22-62 24-48S38-46 35-52M14-10L66-64', pen(ink, 2.6)) +
          circle(71, -69, 3.4, ink),
      ),
    135,
  );

/** The woven rings of a banknote, about the origin. */
export const guilloche = (radius: number, ink: string): string =>
  times(6, (strand) =>
    path(
      polygon(
        ringOf(
          180,
          (at) => radius * (0.8 + 0.2 * Math.sin((at / 180) * 18 * Math.PI + (strand * Math.PI) / 3)),
        ),
      ),
      pen(ink, 1),
    ),
  );

/** Two sprays that curve up around the origin. */
export const laurel = (radius: number, ink: string): string =>
  mirrored(
    times(10, (at) => {
      const turn = 0.47 - at * 0.036;
      const pair = mirrored(placed(0, 0, path(leaf(radius * 0.26, radius * 0.075), ink), 26));
      return placed(...polar(radius, turn), pair + line(0, 0, 0, radius * 0.2, pen(ink, 2)), turn * 360 - 90);
    }),
  );

export const compassRose = (radius: number, ink: string, ground: string): string => {
  const point = (length: number) =>
    path(`M0 0V${-length}L${length * 0.14} ${-length * 0.16}Z`, ink) +
    path(`M0 0V${-length}L${-length * 0.14} ${-length * 0.16}Z`, { fill: ground, stroke: ink });
  return (
    circle(0, 0, radius * 0.72, pen(ink, 2)) +
    circle(0, 0, radius * 0.64, pen(ink, 1)) +
    around(32, () => line(0, radius * 0.64, 0, radius * 0.72, pen(ink, 1))) +
    placed(
      0,
      0,
      around(4, () => point(radius * 0.66)),
      45,
    ) +
    around(4, () => point(radius))
  );
};

/** Knotted at the origin, 440 across. A small `width` makes it twine. */
export const bow = (colour: string, width: number): string =>
  mirrored(
    ['M0 0C30 60 50 130 130 200', 'M0 0C80-130 230-130 205-30C190 30 80 20 0 0']
      .map((d) => path(d, pen(darker(colour, 0.3), width + 4)) + path(d, pen(colour, width)))
      .join(''),
  ) + circle(0, 0, width * 0.5 + 8, darker(colour, 0.12));

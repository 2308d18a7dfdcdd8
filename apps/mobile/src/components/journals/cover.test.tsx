import { fireEvent, render, screen } from '@testing-library/react-native';
import { gradientEnds } from './cover-geometry';
import { JournalCover } from './JournalCover';

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));
jest.mock('@/lib/fonts', () => ({ useJournalFonts: () => true }));
jest.mock('@/lib/pictures-uri', () => ({ usePictureUri: () => undefined }));

const COVER = { width: 150, height: 200 };

it.each([0, 45, 60, 90, 135, 200, 315])(
  'runs a gradient of %i° at that angle, from corner to corner',
  (angle) => {
    const { start, end } = gradientEnds(angle, COVER);
    const [across, down] = [(end.x - start.x) * COVER.width, (end.y - start.y) * COVER.height];
    expect(((Math.atan2(across, -down) * 180) / Math.PI + 360) % 360).toBeCloseTo(angle);
    const shareAt = (x, y) =>
      ((x - start.x) * COVER.width * across + (y - start.y) * COVER.height * down) /
      (across ** 2 + down ** 2);
    const corners = [shareAt(0, 0), shareAt(1, 0), shareAt(0, 1), shareAt(1, 1)];
    expect(Math.min(...corners)).toBeCloseTo(0);
    expect(Math.max(...corners)).toBeCloseTo(1);
  },
);

it('draws the gradient inside the mask, for the size that it was given', async () => {
  const journal = {
    title: 'Trips',
    coverType: 'gradient',
    coverColour: null,
    coverImageKey: null,
    coverGradient: { stops: ['#112233', '#445566'], angle: 45 },
  };
  await render(<JournalCover journal={journal} width={COVER.width} />);
  const gradient = () => screen.getByTestId('cover-gradient', { includeHiddenElements: true });
  await fireEvent(gradient(), 'layout', { nativeEvent: { layout: COVER } });
  expect(gradient().props).toMatchObject({ colors: ['#112233', '#445566'], ...gradientEnds(45, COVER) });
  expect(gradient().parent.type).toBe('RNCMaskedView');
});

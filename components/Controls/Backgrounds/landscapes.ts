/** Backgrounds that stand on the bottom edge. */
import {getNoise, scatterPoints} from './noise';
import {
  createHighlight,
  createRange,
  createShadow,
  drawCircle,
  drawPolygon,
  drawRectangle,
  drawSilhouette,
  type Canvas,
  type Layer,
  type Point,
} from './shapes';

const CURVE_SEGMENT_COUNT = 64;

/** `elevation`, `amplitude` and `wavelength` are multiples of the canvas unit. */
function drawWave(
  canvas: Canvas,
  elevation: number,
  amplitude: number,
  wavelength: number,
  phase: number,
): string {
  const {width, height, unit} = canvas;
  const outline = createRange(CURVE_SEGMENT_COUNT + 1).map<Point>(index => {
    const fraction = index / CURVE_SEGMENT_COUNT;
    const angle =
      ((fraction * width) / (wavelength * unit)) * 2 * Math.PI + phase;
    const swell = Math.sin(angle) + 0.3 * Math.sin(angle * 0.45 + phase);
    return [
      fraction * width,
      height - unit * (elevation * (0.8 + 0.4 * fraction) + amplitude * swell),
    ];
  });
  return drawSilhouette(outline, canvas);
}

export function createWaves(canvas: Canvas): Layer[] {
  return [
    createHighlight(drawWave(canvas, 0.55, 0.06, 1.9, 2.4), 0.04),
    createShadow(drawWave(canvas, 0.41, 0.055, 1.5, 0.3), 0.12),
    createShadow(drawWave(canvas, 0.26, 0.05, 1.25, 3.3), 0.13),
    createShadow(drawWave(canvas, 0.12, 0.04, 1.05, 1), 0.15),
  ];
}

/** Returns a range of peaks and, as a second layer, their lit left faces. */
function createRidge(
  canvas: Canvas,
  peakHeight: number,
  channel: number,
  opacity: number,
): Layer[] {
  const {width, height, unit} = canvas;
  const spacing = unit * (0.3 + peakHeight * 0.45);
  const peaks = createRange(width / spacing + 1).map(index => {
    const x = width - (index - 0.1 + getNoise(index, channel) * 0.55) * spacing;
    const elevation =
      unit *
      peakHeight *
      (0.62 + 0.25 * getNoise(index, channel + 1) + (0.25 * x) / width);
    const locatePoint = (across: number, down: number): Point => [
      x + across * elevation,
      height - elevation * (1 - down),
    ];
    const summit = locatePoint(0, 0);
    const shoulder = [
      locatePoint(-0.42, 0.36),
      locatePoint(-0.3, 0.22),
      locatePoint(-0.2, 0.2),
    ];
    return {
      body: drawPolygon([
        locatePoint(-1.25, 1),
        ...shoulder,
        summit,
        locatePoint(0.3, 0.3),
        locatePoint(0.42, 0.33),
        locatePoint(1.25, 1),
      ]),
      face: drawPolygon([
        ...shoulder,
        summit,
        locatePoint(0.04, 0.2),
        locatePoint(-0.06, 0.32),
        locatePoint(0, 0.5),
        locatePoint(-0.17, 0.34),
        locatePoint(-0.26, 0.42),
        locatePoint(-0.29, 0.32),
      ]),
    };
  });
  return [
    createShadow(peaks.map(peak => peak.body).join(''), opacity),
    createHighlight(peaks.map(peak => peak.face).join(''), 0.07),
  ];
}

export function createMountains(canvas: Canvas): Layer[] {
  return [
    ...createRidge(canvas, 0.8, 3, 0.12),
    ...createRidge(canvas, 0.44, 8, 0.15),
    createShadow(drawWave(canvas, 0.1, 0.035, 1.7, 1), 0.17),
  ];
}

function listBuildings(
  {width, height, unit}: Canvas,
  maxHeight: number,
  channel: number,
) {
  const spacing = unit * 0.155;
  return createRange(width / spacing + 1).map(index => {
    const x = (index - getNoise(0, channel)) * spacing;
    const elevation =
      unit *
      maxHeight *
      (0.3 + 0.45 * getNoise(index, channel) + (0.3 * x) / width);
    return {x, top: height - elevation, width: spacing * 0.92, elevation};
  });
}

export function createCity(canvas: Canvas): Layer[] {
  const {unit, height} = canvas;
  const towers = listBuildings(canvas, 0.72, 2).map(
    ({x, top, width, elevation}, index) => {
      const crown = drawRectangle(
        x + width * 0.2,
        top - unit * 0.04,
        width * 0.6,
        unit * 0.05,
      );
      const spire = drawRectangle(
        x + width * 0.47,
        top - unit * 0.12,
        width * 0.06,
        unit * 0.1,
      );
      return (
        drawRectangle(x, top, width, elevation) +
        [crown + spire, '', crown][index % 3]
      );
    },
  );
  const houses = listBuildings(canvas, 0.44, 6);
  const windows = houses.flatMap(({x, top, width, elevation}, houseIndex) =>
    createRange(3 * Math.floor(elevation / (unit * 0.05)))
      .filter(index => getNoise(index, houseIndex) > 0.55)
      .map(index =>
        drawRectangle(
          x + width * (0.17 + 0.26 * (index % 3)),
          top + unit * (0.025 + 0.05 * Math.floor(index / 3)),
          width * 0.14,
          unit * 0.024,
        ),
      ),
  );
  const stars = scatterPoints(
    {...canvas, height: height - unit * 0.7},
    unit * 0.26,
    4,
  ).map(point => drawCircle(point, 0.9));
  return [
    createHighlight(stars.join(''), 0.3),
    createShadow(towers.join(''), 0.13),
    createShadow(
      houses
        .map(({x, top, width, elevation}) =>
          drawRectangle(x, top, width, elevation),
        )
        .join(''),
      0.22,
    ),
    {path: windows.join(''), fill: '#FDE68A', opacity: 0.15},
  ];
}

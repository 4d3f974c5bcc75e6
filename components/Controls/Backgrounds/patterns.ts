/** Backgrounds scattered over the whole surface. */
import {CONFETTI_COLOURS} from '../../../styles/colours';
import {getNoise, scatterPoints} from './noise';
import {
  createHighlight,
  createRange,
  createShadow,
  drawCircle,
  drawPolygon,
  formatPoint,
  offsetPoint,
  type Canvas,
  type Layer,
  type Point,
} from './shapes';

const FULL_TURN = 2 * Math.PI;

function drawSparkle(center: Point, radius: number): string {
  const tips = createRange(5).map(index =>
    formatPoint(offsetPoint(center, (index * FULL_TURN) / 4, radius)),
  );
  return `M${tips.join(`Q${formatPoint(center)} `)}Z`;
}

export function createStars(canvas: Canvas): Layer[] {
  const {width, height, unit} = canvas;
  const dust = scatterPoints(canvas, 27, 1).map((point, index) =>
    drawCircle(point, 0.4 + getNoise(index, 3) * 0.8),
  );
  const sparkles = scatterPoints(canvas, 74, 5).map((point, index) =>
    drawSparkle(point, 3.5 + getNoise(index, 7) * 5.5),
  );
  const cometHead: Point = [width * 0.66, unit * 0.2];
  const comet = drawPolygon([
    offsetPoint(cometHead, -2, 1.4),
    offsetPoint(cometHead, -0.42, unit * 0.36),
    offsetPoint(cometHead, 1.14, 1.4),
  ]);
  const planetCenter: Point = [width * 0.82, height + unit * 0.95];
  return [
    createShadow(drawCircle(planetCenter, unit * 1.75), 0.07),
    createShadow(drawCircle(planetCenter, unit * 1.48), 0.09),
    createShadow(drawCircle(planetCenter, unit * 1.22), 0.11),
    createHighlight(dust.join(''), 0.24),
    createHighlight(sparkles.join(''), 0.21),
    createHighlight(comet + drawCircle(cometHead, 1.7), 0.26),
  ];
}

function drawConfettiPiece(center: Point, index: number): string {
  const angle = getNoise(index, 2) * FULL_TURN;
  const size = 3.5 + getNoise(index, 3) * 2.5;
  const shapeIndex = Math.floor(getNoise(index, 4) * 4);
  if (shapeIndex === 0) {
    return drawCircle(center, size * 0.55);
  }
  const cornerAngles =
    shapeIndex === 1
      ? [0, FULL_TURN / 3, (2 * FULL_TURN) / 3]
      : [-0.4, 0.4, Math.PI - 0.4, Math.PI + 0.4];
  return drawPolygon(
    cornerAngles.map(corner => offsetPoint(center, angle + corner, size)),
  );
}

export function createConfetti(canvas: Canvas): Layer[] {
  const pieces = scatterPoints(canvas, 33, 9).map(drawConfettiPiece);
  return CONFETTI_COLOURS.map((fill, colourIndex) => ({
    path: pieces
      .filter(
        (_, index) =>
          Math.floor(getNoise(index, 6) * CONFETTI_COLOURS.length) ===
          colourIndex,
      )
      .join(''),
    fill,
    opacity: 0.18,
  }));
}

/** Draws a notched petal that points away from `center`. */
function drawPetal(center: Point, angle: number, length: number): string {
  const locatePoint = (turn: number, distance: number) =>
    formatPoint(offsetPoint(center, angle + turn, length * distance));
  return (
    `M${locatePoint(0, 0.16)}C${locatePoint(-0.75, 0.5)} ${locatePoint(-0.52, 0.95)} ${locatePoint(-0.12, 1)}` +
    `L${locatePoint(0, 0.88)}L${locatePoint(0.12, 1)}` +
    `C${locatePoint(0.52, 0.95)} ${locatePoint(0.75, 0.5)} ${locatePoint(0, 0.16)}Z`
  );
}

function drawBlossom(center: Point, radius: number, rotation: number): string {
  const petals = createRange(5).map(index =>
    drawPetal(center, rotation + (index * FULL_TURN) / 5, radius),
  );
  return petals.join('') + drawCircle(center, radius * 0.09);
}

export function createBlossoms(canvas: Canvas): Layer[] {
  const {width, height, unit} = canvas;
  const shaded = [
    drawBlossom([width - unit * 0.14, height - unit * 0.1], unit * 0.46, 0.3),
    drawBlossom([unit * 0.08, height - unit * 0.04], unit * 0.34, 1),
    drawBlossom([width - unit * 0.1, unit * 0.22], unit * 0.2, 0.7),
  ];
  const lit = [
    drawBlossom([width - unit * 0.74, height - unit * 0.1], unit * 0.17, 0.9),
    drawBlossom([width - unit * 0.48, unit * 0.16], unit * 0.11, 0.1),
    drawBlossom([width - unit * 0.6, height - unit * 0.44], unit * 0.08, 0.5),
    drawBlossom([unit * 0.1, height - unit * 0.55], unit * 0.1, 0.2),
    drawBlossom([unit * 0.55, height - unit * 0.07], unit * 0.09, 0.6),
  ];
  const petals = scatterPoints(canvas, 66, 12).map((point, index) =>
    drawPetal(
      point,
      getNoise(index, 1) * FULL_TURN,
      7 + getNoise(index, 2) * 5,
    ),
  );
  return [
    createShadow(shaded.join(''), 0.15),
    createHighlight(lit.join(''), 0.06),
    createHighlight(petals.join(''), 0.13),
  ];
}

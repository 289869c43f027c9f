const WIDTH = 1200;
const HEIGHT = 900;
const HORIZON_Y = 520;
const WALL_COLORS = ['#E4D3B4', '#D9B99B', '#CFD3C8', '#E8DCC8'] as const;

type Context = CanvasRenderingContext2D;

/** Returns a repeatable value in [0, 1), so that screenshots do not change between runs. */
function computeNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

function drawStreet(context: Context, photoIndex: number): void {
  context.fillStyle = WALL_COLORS[photoIndex % WALL_COLORS.length] ?? WALL_COLORS[0];
  context.fillRect(0, 0, WIDTH, HORIZON_Y);
  context.fillStyle = '#9C968C';
  context.fillRect(0, HORIZON_Y - 110, WIDTH, 110);
  context.fillStyle = '#5F5B57';
  context.fillRect(0, HORIZON_Y, WIDTH, HEIGHT);

  for (let y = HORIZON_Y, size = 22; y < HEIGHT; y += size * 0.62, size *= 1.12) {
    for (let x = -computeNoise(y) * size; x < WIDTH; x += size * 1.3) {
      context.fillStyle = `hsl(20 7% ${48 + computeNoise(x + y + photoIndex) * 16}%)`;
      context.beginPath();
      context.roundRect(x, y, size * 1.22, size * 0.55, size / 6);
      context.fill();
    }
  }

  for (let index = 0; index < 900; index++) {
    const spread = computeNoise(index) * 300;
    const x = photoIndex % 2 === 0 ? spread : WIDTH - spread;
    context.fillStyle = `hsl(${85 + computeNoise(index + 1) * 40} 38% ${20 + computeNoise(index + 2) * 24}%)`;
    context.beginPath();
    context.ellipse(x, HORIZON_Y - computeNoise(index * 3) * (470 - spread), 20, 10, index, 0, 2 * Math.PI);
    context.fill();
  }
}

function drawCylinder(context: Context, width: number, top: number, height: number, radii: number | number[]): void {
  const gradient = context.createLinearGradient(-width / 2, 0, width / 2, 0);
  gradient.addColorStop(0, '#8E1B14');
  gradient.addColorStop(0.3, '#E5503F');
  gradient.addColorStop(1, '#6E120D');
  context.fillStyle = gradient;
  context.beginPath();
  context.roundRect(-width / 2, top, width, height, radii);
  context.fill();
}

function drawHydrant(context: Context): void {
  context.fillStyle = 'rgb(0 0 0 / 0.28)';
  context.beginPath();
  context.ellipse(70, 325, 210, 36, -0.08, 0, 2 * Math.PI);
  context.fill();

  drawCylinder(context, 270, -110, 76, 14);
  drawCylinder(context, 150, -190, 500, 0);
  drawCylinder(context, 210, 285, 48, 10);
  drawCylinder(context, 44, -330, 50, 8);
  drawCylinder(context, 164, -295, 110, [82, 82, 0, 0]);
  drawCylinder(context, 196, -200, 30, 10);

  for (const [radius, color] of [
    [48, '#6F7378'],
    [38, '#B9BDC2'],
    [14, '#55595E'],
  ] as const) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(0, 10, radius, 0, 2 * Math.PI);
    context.fill();
  }
}

/** Returns the data URI of a hydrant in a cobbled street, framed differently for each `photoIndex`. */
export function drawCameraPhoto(photoIndex: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');

  drawStreet(context, photoIndex);
  const scale = 0.95 + (photoIndex % 3) * 0.25;
  context.setTransform(scale, 0, 0, scale, WIDTH / 2 + (computeNoise(photoIndex + 1) - 0.5) * 160, HEIGHT / 2 + 30);
  drawHydrant(context);
  return canvas.toDataURL('image/jpeg');
}

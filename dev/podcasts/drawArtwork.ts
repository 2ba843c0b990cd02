import { decode } from 'base64-arraybuffer';
import type { Show } from './shows';

const SIZE = 600;

function drawTrack(context: CanvasRenderingContext2D): void {
  context.lineWidth = 16;
  for (let lane = 0; lane < 5; lane++) {
    const radius = 70 + lane * 44;
    context.globalAlpha = 1 - lane * 0.19;
    context.beginPath();
    context.roundRect(400 - radius, 110 - radius, SIZE * 2, radius * 2, radius);
    context.stroke();
  }
}

function drawContours(context: CanvasRenderingContext2D): void {
  context.lineWidth = 9;
  for (let level = 1; level <= 8; level++) {
    context.globalAlpha = 1.1 - level * 0.12;
    context.beginPath();
    for (let angle = 0; angle < 2 * Math.PI; angle += 0.05) {
      const radius = level * 42 * (1 + 0.12 * Math.sin(3 * angle + level / 4) + 0.06 * Math.cos(5 * angle));
      context.lineTo(420 + radius * Math.cos(angle), 160 + 0.8 * radius * Math.sin(angle));
    }
    context.closePath();
    context.stroke();
  }
}

function drawSunrise(context: CanvasRenderingContext2D): void {
  context.arc(380, 220, 150, Math.PI, 0);
  context.fill();
  for (let row = 0; row < 4; row++) {
    const width = 300 - row * 70;
    context.globalAlpha = 0.8 - row * 0.18;
    context.fillRect(380 - width / 2, 238 + row * 32, width, 14);
  }
}

const PATTERNS = { track: drawTrack, contours: drawContours, sunrise: drawSunrise };

/** Returns the show's cover as a PNG file. */
export function drawArtwork({ title, artwork }: Show): Uint8Array {
  const canvas = Object.assign(document.createElement('canvas'), { width: SIZE, height: SIZE });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');

  context.fillStyle = artwork.background;
  context.fillRect(0, 0, SIZE, SIZE);
  context.fillStyle = artwork.foreground;
  context.strokeStyle = artwork.foreground;
  PATTERNS[artwork.pattern](context);

  const words = title.toUpperCase().split(' ');
  context.globalAlpha = 1;
  context.fillStyle = '#ffffff';
  context.font = '900 96px Arial, sans-serif';
  context.fillText(words.slice(0, -1).join(' '), 44, 462, SIZE - 88);
  context.fillText(words[words.length - 1], 44, 552, SIZE - 88);
  return new Uint8Array(decode(canvas.toDataURL().split(',')[1]));
}

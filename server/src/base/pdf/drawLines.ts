import { PAPER } from '@emw/core/report/paper';
import type { Pdf } from './document';
import type { Face } from './fonts';
import { widthOf, type Cluster } from './shaping';
import type { Line } from './text';

const BASELINE = 1.06;

export interface Place {
  x: number;
  y: number;
  width: number;
}

/** The emoji are drawn in outline, but these say nothing without their colour. */
const TINTS = new Map(
  Object.entries({
    '#D32F2F': '🔴 🟥 ❤️',
    '#EF6C00': '🟠 🟧 🧡 🔶 🔸',
    '#C9A100': '🟡 🟨 💛',
    '#2E9E3F': '🟢 🟩 💚',
    '#1976D2': '🔵 🟦 💙 🔷 🔹',
    '#8E24AA': '🟣 🟪 💜',
    '#795548': '🟤 🟫 🤎',
  }).flatMap(([color, emoji]) => emoji.split(' ').map((each) => [each, color])),
);

const NEEDS_SHAPING = /[\p{Mark}\p{Default_Ignorable_Code_Point}]/u;

interface Stretch {
  clusters: Cluster[];
  /** Set where pdfkit can draw the text by itself, in this face. */
  plainFace?: Face;
  tint?: string;
}

function stretchesOf(line: Cluster[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const cluster of line) {
    const { text, face, level } = cluster;
    const last = stretches.at(-1);
    const isPlain = face.isPlain && level % 2 === 0 && !NEEDS_SHAPING.test(text);
    const [plainFace, tint] = [isPlain ? face : undefined, TINTS.get(text)];
    // Readers drop a space that stands alone between two fonts.
    const isSpaceInOutlines = text === ' ' && !last?.plainFace;
    if (last && (isSpaceInOutlines || (last.plainFace === plainFace && last.tint === tint))) {
      last.clusters.push(cluster);
    } else {
      stretches.push({ clusters: [cluster], plainFace, tint });
    }
  }
  return stretches;
}

export function drawLines(doc: Pdf, lines: Line[], place: Place): void {
  let { y } = place;
  for (const line of lines) {
    const { size, color = PAPER.ink, align = 'left' } = line.style;
    const baseline = y + size * BASELINE;
    let x = place.x + (place.width - line.width) * { left: 0, center: 0.5, right: 1 }[align];
    for (const { clusters, plainFace, tint } of stretchesOf(line.clusters)) {
      doc.fillColor(tint ?? color);
      if (plainFace) {
        const text = clusters.map((cluster) => cluster.text).join('');
        doc.font(plainFace.bytes, size);
        doc.text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
      } else {
        doc.outlineFonts.draw(clusters, x, baseline, size);
      }
      x += widthOf(clusters) * size;
    }
    y += line.height;
  }
}

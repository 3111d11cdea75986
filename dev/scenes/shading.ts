const SOFT_STROKE_STEP_COUNT = 8;

export function renderRepeated(count: number, renderItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => renderItem(index)).join('');
}

export function renderMirrored(markup: string): string {
  return `${markup}<g transform="scale(-1 1)">${markup}</g>`;
}

export function renderClipped(id: string, path: string, markup: string): string {
  return `<clipPath id="${id}"><path d="${path}"/></clipPath>
    <g clip-path="url(#${id})">${markup}</g>`;
}

/** Stacks translucent strokes, which rasterise much faster than a blur filter. */
export function renderSoftStroke(
  path: string,
  color: string,
  width: number,
  opacity: number,
): string {
  return renderRepeated(
    SOFT_STROKE_STEP_COUNT,
    (index) => `<path d="${path}" stroke="${color}"
      stroke-width="${(width * (index + 1)) / SOFT_STROKE_STEP_COUNT}"
      stroke-opacity="${opacity / SOFT_STROKE_STEP_COUNT}"/>`,
  );
}

export function renderSoftEllipse(
  gradient: 'highlight' | 'shadow',
  [centerX, centerY]: [number, number],
  [radiusX, radiusY]: [number, number],
  opacity: number,
): string {
  return `<ellipse cx="${centerX}" cy="${centerY}" rx="${radiusX}" ry="${radiusY}"
    fill="url(#${gradient})" fill-opacity="${opacity}"/>`;
}

export function renderPanelGap(path: string): string {
  return `<path d="${path}" stroke="#fff" stroke-opacity=".22" stroke-width=".4"
      transform="translate(.3 .5)"/>
    <path d="${path}" stroke="#000" stroke-opacity=".6" stroke-width=".5"/>`;
}

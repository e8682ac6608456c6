// expo-image renders with AndroidSVG on Android and CoreSVG on iOS. The artwork keeps to what both
// support: paths, ellipses, gradients, clip paths and presentation attributes. It uses no filters,
// masks, CSS or colours with an alpha channel.
import { interpolatePoints, listEdges, type Point } from "./geometry2d";

type Attributes = Record<string, string | number>;
type GradientStop = readonly [offset: number, colour: string, opacity: number];

function formatAttribute([name, value]: [string, string | number]): string {
  return ` ${name}="${typeof value === "number" ? Math.round(value * 100) / 100 : value}"`;
}

export function buildElement(
  tag: string,
  attributes: Attributes,
  children: readonly string[] = [],
): string {
  const startTag = `<${tag}${Object.entries(attributes).map(formatAttribute).join("")}`;
  return children.length > 0 ? `${startTag}>${children.join("")}</${tag}>` : `${startTag}/>`;
}

/** Rounds to a tenth of a unit, which is about one pixel at the largest size that is displayed. */
export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join("L")}`;
}

export function formatPolygon(points: readonly Point[]): string {
  return `${formatPolyline(points)}Z`;
}

/** Formats a closed quadratic B-spline, which passes through the midpoints of the edges. */
export function formatSpline(controlPoints: readonly Point[]): string {
  const segments = listEdges(controlPoints).map(([from, to]) => ({
    control: formatPoint(from),
    end: formatPoint(interpolatePoints(from, to, 0.5)),
  }));
  const curves = segments.map(({ control, end }) => `Q${control} ${end}`);
  return `M${segments.at(-1)?.end}${curves.join("")}Z`;
}

export function fillPath(path: string, fill: string, opacity = 1): string {
  return buildElement("path", { d: path, fill, ...(opacity < 1 && { "fill-opacity": opacity }) });
}

export function strokePath(path: string, stroke: string, width: number, opacity: number): string {
  return buildElement("path", {
    d: path,
    fill: "none",
    stroke,
    "stroke-width": width,
    "stroke-opacity": opacity,
  });
}

export function fillEllipse(centre: Point, radiusX: number, radiusY: number, fill: string): string {
  return buildElement("ellipse", { cx: centre.x, cy: centre.y, rx: radiusX, ry: radiusY, fill });
}

/** Rotates `children` clockwise around their origin, then moves that origin to `origin`. */
export function buildTransformGroup(
  origin: Point,
  rotationDegrees: number,
  children: readonly string[],
): string {
  const transform = `translate(${formatPoint(origin)}) rotate(${Math.round(rotationDegrees)})`;
  return buildElement("g", { transform }, children);
}

export function buildClipGroup(id: string, path: string, children: readonly string[]): string {
  const clipPath = buildElement("clipPath", { id }, [buildElement("path", { d: path })]);
  return (
    buildElement("defs", {}, [clipPath]) +
    buildElement("g", { "clip-path": `url(#${id})` }, children)
  );
}

export function buildGradient(
  type: "linear" | "radial",
  attributes: Attributes,
  stops: readonly GradientStop[],
): string {
  const children = stops.map(([offset, colour, opacity]) =>
    buildElement("stop", { offset, "stop-color": colour, "stop-opacity": opacity }),
  );
  return buildElement(`${type}Gradient`, attributes, children);
}

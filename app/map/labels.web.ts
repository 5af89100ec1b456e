import * as L from 'leaflet';
import { textIcon } from './textIcon.web';

const letterWidth = 6.4;
const lineHeight = 18;

const boxAround = (middle: L.Point, width: number, height: number) =>
  L.bounds(
    middle.subtract([width / 2, height / 2]),
    middle.add([width / 2, height / 2]),
  );

export const widthOf = (text: string) => text.length * letterWidth + 10;

/** Writes on the map wherever there is still room, so whatever matters most is written first. */
export class Labels {
  private readonly taken: L.Bounds[];
  private readonly lines: [L.Point, L.Point][] = [];

  constructor(
    private readonly map: L.Map,
    private readonly layer: L.LayerGroup,
  ) {
    this.taken = Array.from(
      document.querySelectorAll('.pin, .leaflet-control'),
      element => {
        const { left, top, right, bottom } = element.getBoundingClientRect();
        return L.bounds([left, top], [right, bottom]);
      },
    );
  }

  /** Leaves a straight line clear of whatever is written from now on. */
  keepOff(from: L.LatLngExpression, to: L.LatLngExpression) {
    this.lines.push([
      this.map.latLngToContainerPoint(from),
      this.map.latLngToContainerPoint(to),
    ]);
  }

  /** Takes the first of the spots that is clear, and says whether there was one. */
  write(text: string, className: string, spots: readonly L.Point[]) {
    const frame = L.bounds([0, 0], this.map.getSize());
    const room = spots
      .map(spot => boxAround(spot, widthOf(text), lineHeight))
      .find(
        box =>
          frame.contains(box) &&
          !this.taken.some(other => other.overlaps(box)) &&
          !this.lines.some(([from, to]) =>
            L.LineUtil.clipSegment(from, to, box),
          ),
      );
    if (!room) return false;
    this.taken.push(room);
    L.marker(this.map.containerPointToLatLng(room.getCenter()), {
      icon: textIcon(text, `name ${className}`),
      interactive: false,
      keyboard: false,
      pane: 'shadowPane',
    }).addTo(this.layer);
    return true;
  }

  /** To the right or left of a position, or else under or over it. */
  writeBeside(
    text: string,
    className: string,
    position: L.LatLngExpression,
    gap: number,
  ) {
    const middle = this.map.latLngToContainerPoint(position);
    const [across, down] = [gap + widthOf(text) / 2, gap + lineHeight / 2];
    return this.write(text, className, [
      middle.add([across, 0]),
      middle.add([-across, 0]),
      middle.add([0, down]),
      middle.add([0, -down]),
    ]);
  }

  /** On a position, or as near it as will do for the name of an area. */
  writeAround(text: string, className: string, position: L.LatLngExpression) {
    return (
      this.write(text, className, [
        this.map.latLngToContainerPoint(position),
      ]) || this.writeBeside(text, className, position, 16)
    );
  }
}

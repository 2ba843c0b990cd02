import { UserFacingError } from '@/utils/errors';

export class InvalidExtractError extends UserFacingError {
  constructor() {
    super("This isn't an OpenStreetMap .osm.pbf file. Choose the PBF format when you download the map.");
  }
}

export class CorruptExtractError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super('The map file is damaged or incomplete. Download it again.', options);
  }
}

export class UnsupportedExtractError extends UserFacingError {
  constructor() {
    super("This kind of .osm.pbf file isn't supported. Download a standard extract.");
  }
}

export class OversizedExtractError extends UserFacingError {
  constructor() {
    super('This map has too much detail for a phone. Download a smaller area, such as one city.');
  }
}

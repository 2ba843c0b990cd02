import { listSearchTerms } from '@/domain/places/searchTerms';
import type { Place } from '@/domain/places/types';
import type { PlaceSearch } from '@/ports/planner';

export class FakePlaceSearch implements PlaceSearch {
  places: Place[] = [];

  async findPlaces(term: string) {
    return this.places.filter(({ name }) =>
      listSearchTerms(name).some((nameTerm) => nameTerm.startsWith(term)),
    );
  }

  async close() {}
}

import type { PlaceCategory } from '../../model/place.js';
import type { OsmTags } from './types.js';

/** The first rule whose pattern matches the tag's value wins. A null category is no destination. */
const CATEGORY_RULES: [key: string, RegExp, PlaceCategory | null][] = [
  ['place', /^(city|town|village)$/, 'town'],
  ['place', /^(suburb|quarter|neighbourhood|square)$/, 'neighbourhood'],
  ['place', /^(hamlet|isolated_dwelling|locality)$/, 'neighbourhood'],
  ['station', /^subway$/, 'metroStation'],
  ['station', /^(light_rail|tram)$/, 'tramStop'],
  ['railway', /^(station|halt)$/, 'trainStation'],
  ['aeroway', /^(aerodrome|terminal)$/, 'airport'],
  ['amenity', /^(atm|bench|bicycle_parking|post_box|recycling)$/, null],
  ['amenity', /^(parcel_locker|shelter|telephone|vending_machine)$/, null],
  ['amenity', /^(hospital|clinic|doctors|dentist|pharmacy)$/, 'health'],
  ['amenity', /^(school|college|university|kindergarten)$/, 'education'],
  ['amenity', /^(townhall|post_office|police|courthouse)$/, 'publicService'],
  ['amenity', /^(community_centre|social_facility)$/, 'publicService'],
  ['amenity', /^(theatre|cinema|library|arts_centre|casino)$/, 'culture'],
  ['amenity', /^(place_of_worship|monastery)$/, 'worship'],
  ['amenity', /^(restaurant|cafe|bar|pub|fast_food|ice_cream)$/, 'food'],
  ['amenity', /^marketplace$/, 'shop'],
  ['amenity', /^parking$/, 'parking'],
  ['tourism', /^(museum|gallery|attraction|aquarium|zoo)$/, 'culture'],
  ['tourism', /^(hotel|hostel|motel|guest_house|camp_site)$/, 'lodging'],
  ['tourism', /^(viewpoint|picnic_site)$/, 'nature'],
  ['information', /^(office|visitor_centre)$/, 'publicService'],
  ['leisure', /^(park|garden|nature_reserve|playground)$/, 'nature'],
  ['leisure', /^(marina|beach_resort)$/, 'nature'],
  ['leisure', /./, 'sport'],
  ['natural', /^(beach|peak|saddle|cave_entrance)$/, 'nature'],
  ['healthcare', /./, 'health'],
  ['shop', /./, 'shop'],
  ['historic', /./, 'culture'],
  ['office', /^government$/, 'publicService'],
  ['landuse', /^(cemetery|retail|commercial|industrial)$/, 'other'],
  ['amenity', /./, 'other'],
  ['office', /./, 'other'],
  ['craft', /./, 'other'],
  ['building', /./, 'other'],
];

export function findLandmarkCategory(tags: OsmTags): PlaceCategory | null {
  for (const [key, pattern, category] of CATEGORY_RULES) {
    if (pattern.test(tags[key] ?? '')) {
      return category;
    }
  }
  return null;
}

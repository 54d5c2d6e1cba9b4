/** What users call a kind of place in French and English, by its categories and OpenStreetMap tags. */
export const KEYWORDS_BY_TYPES: Record<string, string> = {
  'aeroway=aerodrome': 'aéroport, airport',
  trainStation:
    'gare, gare SNCF, gare ferroviaire, SNCF, station, train, train station, railway station',
  metroStation: 'métro, station de métro, metro station, subway',
  tramStop: 'tram, tramway, arrêt de tram, tram stop',
  busStop: 'bus, arrêt de bus, bus stop',
  'busStop tramStop carpoolStop': 'arrêt, stop',
  'carpoolStop amenity=car_pooling':
    'covoiturage, arrêt de covoiturage, aire de covoiturage, carpool, carpool stop',
  'amenity=bus_station': 'gare routière, bus station, coach station',
  'amenity=parking': 'parking, car park',
  'amenity=fuel': 'station-service, essence, petrol station, gas station',

  'amenity=pharmacy': 'pharmacie, pharmacy, chemist, drugstore',
  'amenity=hospital amenity=clinic': 'hôpital, clinique, clinic',
  'amenity=hospital': 'hospital, urgences, centre hospitalier',
  'amenity=doctors': 'médecin, docteur, cabinet médical, doctor',
  'amenity=dentist': 'dentiste, dentist',
  'amenity=veterinary': 'vétérinaire, vet',

  'amenity=townhall': 'mairie, hôtel de ville, town hall, townhall, city hall',
  'amenity=post_office': 'poste, bureau de poste, post office',
  'amenity=police': 'police, gendarmerie, commissariat, police station',
  'amenity=bank': 'banque, bank',
  'amenity=library': 'bibliothèque, médiathèque, library',
  'information=office':
    'office de tourisme, tourist office, tourist information',
  'amenity=school': 'école, school',
  'amenity=kindergarten amenity=childcare':
    'crèche, maternelle, nursery, kindergarten',
  'amenity=university amenity=college': 'université, fac, university',
  'amenity=place_of_worship': 'lieu de culte, place of worship',
  'landuse=cemetery amenity=grave_yard': 'cimetière, cemetery',
  'amenity=toilets': 'toilettes, WC, toilet',

  'shop=supermarket': 'supermarché, hypermarché, grande surface, supermarket',
  'shop=convenience shop=supermarket':
    'épicerie, supérette, grocery, grocery store, convenience store',
  'shop=bakery': 'boulangerie, boulanger, bakery',
  'shop=pastry': 'pâtisserie, pastry shop',
  'shop=butcher': 'boucherie, boucher, butcher',
  'shop=tobacco shop=newsagent':
    'tabac, bureau de tabac, presse, tobacconist, newsagent',
  'shop=books': 'librairie, bookshop, bookstore',
  'shop=hairdresser': 'coiffeur, hairdresser',
  'shop=optician': 'opticien, optician',
  'shop=florist': 'fleuriste, florist',
  'shop=laundry': 'laverie, laundry',
  'shop=bicycle': 'magasin de vélos, bike shop',
  'shop=mall': 'centre commercial, shopping centre, mall',
  'amenity=marketplace': 'marché, market',

  'amenity=restaurant': 'restaurant, resto',
  'amenity=fast_food': 'restauration rapide, fast food',
  'amenity=cafe': 'café, coffee, coffee shop',
  'amenity=bar amenity=pub': 'bar, pub',
  'tourism=hotel': 'hôtel',
  'tourism=camp_site': 'camping, campsite',

  'amenity=cinema': 'cinéma, movie theater',
  'amenity=theatre': 'théâtre, theater',
  'tourism=museum': 'musée, museum',
  'leisure=park': 'parc, park',
  'leisure=playground': 'aire de jeux, playground',
  'natural=beach leisure=beach_resort': 'plage, beach',
  'leisure=swimming_pool leisure=water_park sport=swimming':
    'piscine, swimming pool',
  'leisure=stadium': 'stade, stadium',
  'leisure=fitness_centre': 'salle de sport, gym',
};

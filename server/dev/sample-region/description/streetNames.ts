/** Each follows a prefix such as "Rue" or "Chemin". */
export const STREET_NAME_SUFFIXES = `
  de l’Église, des Écoles, du Moulin, des Vignes, de la Fontaine, du Lavoir, des Acacias,
  des Alpes, de Savoie, du Four, des Prés, des Noyers, de la Poste, des Lilas, du Stade,
  des Marronniers, de la Forge, des Vergers, du Coteau, des Érables, de la Chapelle,
  des Cerisiers, du Pressoir, des Bains, de la République, des Glycines, du Nivolet,
  des Mésanges, de la Source, des Châtaigniers, du Belvédère, des Primevères, de la Paix,
  des Hirondelles, du Verger, des Saules, de la Tuilerie, des Bleuets, du Mont Blanc,
  des Charmilles, de la Prairie, des Gentianes, du Levant, des Mûriers, de la Scierie,
  des Frênes, du Couchant, des Jonquilles, de la Combe, des Sapins, du Clos, des Aubépines,
  de la Cascade, des Tanneurs, du Granier, des Iris, de la Croix, des Bouleaux, du Puits,
  des Alouettes, de la Ferme, des Mélèzes, du Ruisseau, des Violettes, de la Tour,
  des Pêcheurs, du Marais, des Noisetiers, de la Plaine, des Edelweiss, du Pont,
  des Fauvettes, de la Treille, des Ormes, du Commerce, des Myosotis, de la Grange,
  des Artisans, du Vallon, des Cyclamens, de la Roseraie, des Chamois, du Semnoz,
  des Pommiers, de la Clairière, des Narcisses, du Théâtre, des Amandiers, de la Colombière,
  des Roseaux, du Parc, des Lavandes, de la Fruitière, des Hérons, du Château, des Genêts,
  de la Vanoise, des Cytises, du Beaufortain, des Magnolias, de la Maurienne, des Aravis,
  du Chablais, des Capucines, de la Tarentaise, des Tisserands, du Faucigny, des Sorbiers,
  de la Chartreuse, des Églantines, du Bugey, des Myrtilles, de Belledonne, des Moissons,
  du Vercors, des Pervenches, de Lyon, des Carrières, du Jura, des Coquelicots, de Turin,
  des Marmottes, du Dauphiné, des Bergers, de Lausanne, des Terrasses, du Midi, des Remparts`
  .split(',')
  .map(suffix => suffix.trim());

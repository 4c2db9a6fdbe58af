/** The bundled descriptors that speak for each axis of the wheel. Model-labelled. */
const TERMS_BY_AXIS = {
  fruity: `green apple, pear drops, apricot, pineapple, banana, melon, gooseberry, raisin, fig, date,
    prune, fruitcake, dried mango, baked apple, poached pear, peach, mango, black cherry, bramble,
    sultana, blackcurrant, stewed plum, passion fruit, apple skin`,
  floral: 'heather, rose, violet, elderflower',
  sweet: `honey, toffee, butterscotch, honeycomb, syrupy, heather honey, caramel, fudge, maple syrup,
    brown sugar, treacle, nougat, milk chocolate, barley sugar, burnt sugar, golden syrup`,
  spicy: `cinnamon, clove, nutmeg, black pepper, ginger, chili, allspice, licorice, cardamom,
    white pepper, aniseed`,
  woody: 'cedar, sandalwood, pencil shavings, pine resin, toasted oak, tannic, charred oak',
  smoky: 'bonfire, smoked bacon, soot, kippers, ash, embers, wood smoke',
  peaty: 'peat smoke, iodine, tar, bandages, earthy peat, medicinal',
  nutty: 'marzipan, almond, hazelnut, walnut, pecan, cherry stone',
  malty: `malted barley, porridge, shortbread, rye bread, brioche, malt loaf, oatcake,
    buttered toast, digestive biscuit`,
  vanilla: 'vanilla pod, coconut, custard',
  citrus: 'lemon zest, orange peel, grapefruit, marmalade, lime, candied peel, citrus pith',
  briny: 'seaweed, sea spray, oyster shell, brine, olive, sea salt',
};

export const AXIS_OF_TERM = new Map(
  Object.entries(TERMS_BY_AXIS).flatMap(([axis, terms]) =>
    terms.split(/,\s+/).map((term) => [term, axis]),
  ),
);

// Model-labelled. ../table.js explains the rows.

export const USA = {
  Kentucky: `
    Buffalo Trace=0: Eagle Rare, Blanton's, Weller, George T. Stagg/Stagg, E.H. Taylor, Elmer T. Lee,
      Thomas H. Handy, Sazerac Rye, Benchmark#, Rock Hill Farms
    Jim Beam=0: Knob Creek, Booker's, Baker's, Basil Hayden/Basil Hayden's, Old Grand-Dad, Old Crow
    Heaven Hill=0: Elijah Craig, Evan Williams, Larceny, Henry McKenna, Rittenhouse, Mellow Corn
    Wild Turkey=0: Russell's Reserve; Maker's Mark/Maker's 46=0; Four Roses=0; Woodford Reserve=0
    Brown-Forman=0: Old Forester; Barton 1792=0: 1792 Small Batch/1792 Full Proof, Very Old Barton
    New Riff=0; Wilderness Trail=0; Kentucky Peerless/Peerless Bourbon/Peerless Rye=0; Stitzel-Weller=0
    *Van Winkle=0; *Michter's=0; *Willett=0; *Noah's Mill=0; *Rowan's Creek=0; *Bulleit Bourbon=0
    *Old Fitzgerald=0; *Rabbit Hole=0; *I.W. Harper=0; *Ezra Brooks=0`,
  Tennessee: `
    Jack Daniel's/Jack Daniel=0#: Gentleman Jack; George Dickel/Dickel/Cascade Hollow=0#
    *Uncle Nearest=0`,
  Indiana: 'MGP/Ross & Squibb=0: George Remus, Bulleit Rye, Rossville Union',
  Texas: 'Balcones; Garrison Brothers=0',
  Washington: 'Westland; Woodinville=0',
  Oregon: 'Westward=0',
  Colorado: "Stranahan's=0; Leopold Bros=0",
  'New York': 'Kings County; Tuthilltown=0: Hudson Baby Bourbon',
  Illinois: 'Koval=0; FEW Spirits=0',
  Virginia: 'A. Smith Bowman=0; Catoctin Creek=0',
  Nevada: 'Frey Ranch',
  USA: "*Bulleit=0; *High West; *Angel's Envy=0; *Templeton=0; *Old Overholt=0",
};

export const CANADA = {
  Canada: `
    Hiram Walker=0: Lot 40/Lot No. 40, J.P. Wiser's/Wiser's, Pike Creek; Forty Creek=0
    Alberta Distillers=0: Alberta Premium; Glenora: Glen Breton; Shelter Point
    *Canadian Club=0; *Crown Royal=0; *Black Velvet=0; *Canadian Mist=0; *Caribou Crossing=0`,
};

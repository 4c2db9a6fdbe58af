// Model-labelled. ../table.js explains the rows. Irish whiskey is that of the whole island.

export const IRELAND = {
  Ireland: `
    Midleton=0: Jameson, Redbreast, Powers, Green Spot, Yellow Spot, Red Spot, Blue Spot, Gold Spot
    Bushmills=0: Black Bush; Cooley: Connemara=2, Tyrconnell=0; Dingle; Teeling: +Blackpitts=3
    Waterford; West Cork; Echlinville; Killowen; Pearse Lyons
    *Tullamore D.E.W./Tullamore=0; *Kilbeggan; *Writers' Tears=0; *The Irishman=0; *Paddy=0
    *Roe & Co=0; *Knappogue Castle=0; *Dunville's; *Glendalough; *Slane=0; *The Sexton=0
    *Drumshanbo; *Proper No. Twelve/Proper Twelve/Proper 12=0; *Method and Madness`,
};

// The distilleries of each area, model-labelled. table.js explains the rows.

export const SCOTLAND = {
  Islay: `
    Ardbeg=4: +Blasda=1; Ardnahoe=3; Bowmore=2; Caol Ila=3: +Highland=0; Kilchoman=4: +100% Islay=?#
    Bruichladdich=0: Port Charlotte=3, Octomore=4#, Classic Laddie, Lochindaal=4, +Infinity=?, +3D=?,
      +PC=3#
    Bunnahabhain: +Moine=3, Staoisha=3, +Toiteach=3, +Cruach Mhona=3, +Ceobanach=3, +Stiuireadair=0
    Lagavulin=4; Laphroaig/Laphroig/Laphraoig=4; Port Ellen=3
    *Big Peat=4; *Smokehead=4; *Port Askaig=3; *Finlaggan=3; *Ileach=3; *Scarabus=3
    *Elements of Islay~; *Mac-Talla`,
  Campbeltown: `
    Springbank=1: Longrow=3, Hazelburn=0; Glen Scotia; Glengyle: Kilkerran; *Campbeltown Loch`,
  Islands: `
    Abhainn Dearg; Arran/Lochranza=0: Machrie Moor=2; Lagg=3; Highland Park=1; Scapa=0: +Glansa=1
    Jura; Isle of Harris: Hearach=1; Isle of Raasay/Raasay; Talisker=2; Torabhaig=3
    Tobermory=0: Ledaig=3; Isle of Tiree; Benbecula; North Uist`,
  Lowlands: `
    Aberargie; Ardgowan; Ailsa Bay; Annandale: Man O'Sword=3, Man O'Words=0; Auchentoshan=0; Bladnoch=0: +Alinta=?
    Bonnington; Borders Distillery; Clydeside=0; Daftmill=0; Eden Mill; Falkirk; Glenkinchie=0
    Glasgow Distillery: Glasgow 1770/1770 Glasgow; Holyrood; InchDairnie; Jackton; Kingsbarns=0; Leven Distillery
    Lindores Abbey/Lindores=0; Lochlea; Port of Leith; Rosebank=0
    Inverleven=0; Kinclaith; Ladyburn=0; Littlemill; St Magdalene/Saint Magdalene/Linlithgow
    Cameronbridge=0: Haig Club, Cameron Brig; Girvan=0; North British=0; Strathclyde=0
    Cambus=0; Carsebridge=0; Port Dundas=0`,
  Highlands: `
    Aberfeldy=0; Arbikie; Ardmore=2: Ardlair=0; Ardnamurchan; Ardross; Balblair=0; Ben Nevis
    Blair Athol/Blair Atholl=0; Brora; Clynelish; Dalmore=0; Dalwhinnie; Deanston=0; Dornoch
    Edradour=0: Ballechin=3; Fettercairn; Glen Garioch; Glen Ord=0; Glencadam=0; GlenDronach=0
    Glenglassaugh: +Torfa=3; Glengoyne=0; Glenmorangie=0: +Finealta=1, +Tale of the Forest=?
    Glenturret: Ruadh Maor/Ruadh Mhor=3; GlenWyvis=0; Invergordon=0; 8 Doors
    Knockdhu: anCnoc; Loch Lomond: Inchmurrin=0, Inchmoan=3, Croftengea=3, Inchfad=3
    Macduff=0: Glen Deveron/Deveron; Nc'nean=0; Oban=1; Pulteney/Old Pulteney=0
    Royal Brackla/Brackla=0; Royal Lochnagar/Lochnagar=0; Strathearn; Teaninich=0
    Tomatin=0: Cù Bòcan=1, +Earth=?; Tullibardine=0; Wolfburn; Uile-bheist
    Banff; Glen Albyn; Glen Mhor; Glenesk; Glenlochy; Glenugie; Glenury Royal/Glenury; Lochside
    Millburn; North Port`,
  Speyside: `
    Aberlour=0: A'bunadh; Allt-a-Bhainne; Auchroisk=0; Aultmore=0; Ballindalloch=0; Balmenach=0
    Balvenie=0; Benriach: +Curiositas=3; Benrinnes=0; Benromach=1: +Organic=0; Braeval/Braes of Glenlivet=0
    Cabrach; Cairn Distillery; Cardhu=0; Cragganmore=0; Craigellachie=0; Dailuaine=0; Dalmunach=0
    Dufftown=0; Dunphail; Glen Elgin=0; Glen Grant=0; Glen Keith=0; Glen Moray=0; Glen Spey=0
    GlenAllachie=0: Meikle Tòir=3; Glenburgie=0; Glendullan=0; Glenfarclas=0
    Glenfiddich=0: +Fire and Cane=?, +Vintage Cask=?, +Caoran=?; Glenlivet=0; Glenlossie=0
    Glenrothes=0; Glentauchers=0; Inchgower=0; Kininvie=0; Knockando=0; Linkwood=0; Longmorn=0
    Macallan=0: +Rare Cask Black=?; Mannochmore=0; Miltonduff=0; Mortlach=0; Roseisle=0; Speyburn=0
    Speyside Distillery; Strathisla=0; Strathmill=0; Tamdhu=0; Tamnavulin=0
    Tomintoul=0: Old Ballantruan=3; Tormore=0
    Caperdonich; Coleburn; Convalmore; Dallas Dhu; Imperial Distillery; Pittyvaich`,
  Scotland: `
    *Johnnie Walker/Johnny Walker: +Black=1, +Double Black=2, +Green=1, +Blue=1, +Red=1
    *Chivas Regal=0; *Chivas~; *Royal Salute; *Ballantine's; *Dewar's; *Famous Grouse; *Naked Malt
    *Monkey Shoulder=0; *Grant's~; *Bell's; *Teacher's; *J&B; *Cutty Sark; *Whyte & Mackay
    *Black Bottle; *White Horse; *Buchanan's; *Old Parr; *Vat 69; *Black & White~; *William Lawson's
    *Compass Box~; *Peat Monster=3; *Spice Tree=0; *Hedonism=0; *Orchard House; *Singleton~
    *Scallywag=0; *Timorous Beastie; *Rock Island; *Sheep Dip; *Té Bheag; *Islay Mist; *Copper Dog`,
};

// Irish whiskey is that of the whole island.

export const IRELAND = {
  Ireland: `
    Midleton=0: Jameson, Redbreast, Powers, Green Spot, Yellow Spot, Red Spot, Blue Spot, Gold Spot
    Bushmills=0: Black Bush; Cooley: Connemara=2, Tyrconnell=0; Dingle; Teeling: +Blackpitts=3
    Waterford; West Cork; Echlinville; Killowen; Pearse Lyons
    *Tullamore D.E.W./Tullamore=0; *Kilbeggan; *Writers' Tears=0; *The Irishman=0; *Paddy=0
    *Roe & Co=0; *Knappogue Castle=0; *Dunville's; *Glendalough; *Slane=0; *The Sexton=0
    *Drumshanbo; *Proper No. Twelve/Proper Twelve/Proper 12=0; *Method and Madness`,
};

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

export const WORLD = {
  Japan: `
    Yamazaki/山崎; Hakushu/白州=1; Chita/知多=0; Yoichi/余市=2; Miyagikyo/宮城峡; Chichibu/秩父
    Mars Shinshu/Komagatake/駒ヶ岳; Mars Tsunuki/Tsunuki/津貫; Fuji Gotemba; Akkeshi/厚岸
    Kanosuke/嘉之助; Shizuoka; Saburomaru/三郎丸; Nagahama; Sakurao; Eigashima/White Oak Akashi
    Karuizawa/軽井沢; Hanyu/羽生
    *Hibiki/響; *Toki; *Kakubin/角瓶; *Taketsuru/竹鶴; *Akashi; *Iwai; *Nikka~; *Suntory~`,
  Taiwan: 'Kavalan=0; Nantou: Omar',
  India: 'Amrut; Paul John: +Brilliance=0, +Nirvana=0; Rampur=0; Piccadily: Indri',
  Israel: 'Milk & Honey',
  'South Korea': 'Ki One/Three Societies',
  Australia: `
    Starward=0; Sullivans Cove=0; Lark; Hellyers Road; Overeem=0; Archie Rose; Bakery Hill
    Great Southern: Limeburners`,
  'New Zealand': 'Cardrona=0',
  'South Africa': "James Sedgwick: Bain's=0, Three Ships",
  England: `
    Cotswolds=0; Lakes Distillery/The Lakes; St George's Distillery/English Whisky Co; Bimber=0
    Spirit of Yorkshire=0: Filey Bay; White Peak: Wire Works`,
  Wales: 'Penderyn=0: +Celt=1; Aber Falls=0',
  France: 'Warenghem: Armorik; Glann ar Mor=0: Kornog=3; Rozelieures; Hautes Glaces; *Brenne=0',
  Germany: 'Slyrs; St. Kilian; Hercynian: Elsburn',
  Sweden: 'Mackmyra; High Coast; Smögen; Spirit of Hven/Hven',
  Denmark: 'Stauning; Fary Lochan',
  Finland: 'Kyrö; Teerenpeli',
  Norway: 'Aurora Spirit: Bivrost',
  Iceland: 'Eimverk: Flóki',
  Netherlands: 'Zuidam: Millstone',
  Belgium: 'Belgian Owl=0; De Molenberg: Gouden Carolus',
  Italy: 'Puni',
  Switzerland: 'Säntis',
};

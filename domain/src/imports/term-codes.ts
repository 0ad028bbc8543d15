import type { VocabularyName } from '../attributes';
import type { Terms } from '../labels';

type CodeLists = {
  [Name in VocabularyName]?: Partial<Record<keyof Terms[Name], string>>;
};

/**
 * Spellings besides our identifiers and labels, separated by commas: German inventory
 * abbreviations, the codes of the Polish State Forests (BDL), ALKIS terms and botanical
 * names. A code that names only a genus with several of our species is left to the user.
 */
export const TERM_CODES: CodeLists = {
  species: {
    FI: 'GFI, ŚW, Picea abies, Gemeine Fichte, Rotfichte, Spruce, Świerk',
    WTA: 'TA, JD, Abies alba, Tanne, Weisstanne, Fir, Jodła',
    KTA: 'JD.O, Abies grandis',
    KI: 'GKI, KIE, SO, Pinus sylvestris, Kiefer, Föhre, Pine, Sosna',
    SKI: 'SO.C, Pinus nigra',
    ZKI: 'ZI, LB, Pinus cembra, Zirbe, Arve',
    ELA: 'LÄ, ELÄ, MD, Larix decidua, Lärche, Larch, Modrzew',
    JLA: 'JLÄ, Larix kaempferi',
    DG: 'DGL, DOU, Pseudotsuga menziesii',
    BU: 'RBU, BK, Fagus sylvatica, Buche, Beech, Buk',
    SEI: 'STEI, DB.S, Quercus robur',
    TEI: 'TREI, DB.B, Quercus petraea',
    REI: 'DB.C, Quercus rubra',
    BAH: 'JW, Acer pseudoplatanus, Sycamore, Jawor',
    SAH: 'KL, Acer platanoides',
    ES: 'GES, JS, Fraxinus excelsior, Ash, Jesion',
    HBU: 'GB, Carpinus betulus, Weißbuche, Grab',
    WLI: 'LP, Tilia cordata',
    SLI: 'Tilia platyphyllos',
    VK: 'KIR, VKI, CZR, CZR.P, Prunus avium, Kirsche',
    GBI: 'BI, SBI, BRZ, Betula pendula, Birke, Birch, Brzoza',
    SER: 'RER, OL, Alnus glutinosa, Roterle, Olsza',
    EKA: 'Castanea sativa, Edelkastanie',
    ROB: 'AK, Robinia pseudoacacia',
    ZPA: 'AS, OS, Populus tremula, Zitterpappel, Espe, Osika',
    BUL: 'WZ.G, Ulmus glabra',
    ELS: 'BRK, Sorbus torminalis',
    VB: 'EB, JRZ, Sorbus aucuparia, Eberesche',
    otherConifer: 'SNH, CIS, SO.B, SO.K, SO.WE',
    otherBroadleaf: 'SLH, ALH, ALN, WB, IWA, JB, ŚL, ŚL.T, GR, TP, OL.S, CZM',
  },
  objectType: {
    stand: 'D-STAN, Holzboden, Waldbestand, Wald, Forest',
    otherArea: 'Nichtholzboden, NHB, Nebenfläche',
  },
  otherAreaKind: {
    unstockedArea: 'ZRĄB, HAL, PŁAZ, SUKCESJA',
    forestRoad: 'DROGI L, DROGI I, LINIE, Weg, Waldweg, Schneise',
    timberYard: 'SKŁAD DR, SKŁAD-Ł, Polterplatz',
    gameMeadow: 'POL ŁOW, Wildacker, Äsungsfläche',
    waterBody: 'ZBIORNIK, POTOK, RZEKA, ROWY, Teich',
    recreationSite: 'TURYST, PARKING L',
    building: 'L-CTWO, BUD INNE',
    utilityCorridor: 'L ENERG, L TELEK, RUROCIĄG',
    farmland: 'Ł, PS, BR-PS, SAD, Wiese, Weide, Acker, Meadow, Pasture',
    other: 'PAS GRAN, BAGNO',
  },
  landUseType: {
    forest: 'Laubwald, Nadelwald, Mischwald, Waldfläche',
    agriculture: 'Ackerland, Grünland, Landwirtschaftsfläche',
    barrenLand: 'Vegetationslose Fläche',
    road: 'Straße',
  },
};

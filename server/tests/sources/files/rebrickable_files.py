HEADERS = {
    "themes": "id,name,parent_id",
    "sets": "set_num,name,year,theme_id,num_parts,img_url",
    "minifigs": "fig_num,name,num_parts,img_url",
    "inventories": "id,version,set_num",
    "inventory_minifigs": "inventory_id,fig_num,quantity",
    "inventory_sets": "inventory_id,set_num,quantity",
    "set_mappings": "set_num,ext_system,ext_id",
}
DEFAULT_LINES = {
    "themes": ["1,City,"],
    "sets": ["1000-1,Harbour,2018,1,500,"],
    "minifigs": ["fig-000001,Captain,4,"],
}


def build_rebrickable_files(**lines_by_name):
    lines = DEFAULT_LINES | lines_by_name
    return {
        name: "\n".join([header, *lines.get(name, [])]).encode() for name, header in HEADERS.items()
    }

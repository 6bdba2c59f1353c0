from studbook.settings import Settings


class DevSettings(Settings):
    database_url: str = "mysql://root@127.0.0.1:3306/studbook_dev"

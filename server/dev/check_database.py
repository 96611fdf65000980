"""Exits with a message that names the fix if the development database server is unreachable."""

from dev.databases import connect_to_maintenance_database, get_development_database_url

if __name__ == "__main__":
    connect_to_maintenance_database(get_development_database_url()).close()
